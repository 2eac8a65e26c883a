import type { CalendarEvent, Member } from '@family-care/domain';
import { useStrings } from '../../i18n';
import { useCircle } from '../../store';
import { calendarStrings } from './strings';

type Companion = {
  companion: Member | undefined;
  isMe: boolean;
  words: string | null;
};

/** Who goes along to an appointment. Somebody who has left the circle no longer does. */
export function useCompanion({
  circleId,
  kind,
  companionId,
}: CalendarEvent): Companion {
  const t = useStrings(calendarStrings);
  const view = useCircle(circleId);
  const named = view?.records.members[companionId ?? ''];
  const companion = named?.leftAt ? undefined : named;
  if (!companion) {
    return {
      companion,
      isMe: false,
      words: kind === 'appointment' ? t('companion.nobody') : null,
    };
  }
  const isMe = companion.id === view?.me.id;
  return {
    companion,
    isMe,
    words: isMe
      ? t('companion.you')
      : t('companion.goes', { name: companion.displayName }),
  };
}
