import {
  absenceInput,
  absenceReasons,
  dateField,
  localDate,
  localInstant,
  localTime,
  timeField,
  toIso,
} from '@family-care/domain';
import { useState, type ReactElement } from 'react';
import {
  ChoiceField,
  DateField,
  Sheet,
  SubmitButton,
  Text,
  TimeField,
  useAction,
  useAppForm,
  useSnackbar,
} from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { newId, useClient, useNow } from '../../store';
import type { Subject } from '../shared/with-relative';
import { absenceStrings } from './strings';

const startInput = absenceInput
  .pick({ reason: true })
  .extend({ date: dateField, time: timeField });

export function AbsenceSheet({
  view,
  member,
  onClose,
}: Subject & { onClose: () => void }): ReactElement {
  const t = useStrings(absenceStrings);
  const common = useStrings(commonStrings);
  const client = useClient();
  const now = useNow();
  const snackbar = useSnackbar();
  const { run } = useAction();
  const [id] = useState(newId);
  const today = localDate(member, now);
  const target = { kind: 'absences', id } as const;

  const form = useAppForm({
    schema: startInput,
    askBeforeDiscard: false,
    defaultValues: {
      reason: 'hospital',
      date: today,
      time: localTime(member, now),
    },
    async onSubmit({ reason, ...since }) {
      const from = toIso(Math.min(localInstant(member, since), client.now()));
      await client.write(view.circle.id, {
        ...target,
        method: 'PUT',
        body: { memberId: member.id, reason, from },
      });
      snackbar(t('start.done'), {
        label: common('undo'),
        onPress: () =>
          run(() =>
            client.write(view.circle.id, { ...target, method: 'DELETE' }),
          ),
      });
      onClose();
    },
  });

  return (
    <Sheet title={t('start.title')} onClose={onClose}>
      <Text>{t('start.explanation', { name: member.displayName })}</Text>
      <ChoiceField
        form={form}
        name="reason"
        label={t('start.reason')}
        options={absenceReasons.map((value) => ({
          value,
          label: t(`reasons.${value}`),
        }))}
      />
      <DateField form={form} name="date" label={t('start.date')} max={today} />
      <TimeField form={form} name="time" label={t('start.time')} />
      <SubmitButton form={form} label={t('start.submit')} />
    </Sheet>
  );
}
