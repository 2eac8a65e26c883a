import type { AlarmChoices } from '@family-care/domain';
import { definePreference } from '../../store';

/** By user id, since a phone's preferences outlast a sign-out. */
export const alarmChoices = definePreference<
  Record<string, AlarmChoices | undefined>
>('alarmChoices', {});
