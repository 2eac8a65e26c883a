import { doseEntryInput, type Dose } from '@family-care/domain';
import { useState, type ReactElement } from 'react';
import {
  ChoiceField,
  Sheet,
  SubmitButton,
  TextField,
  useAppForm,
} from '../../components';
import { useStrings } from '../../i18n';
import type { Subject } from '../shared/with-relative';
import { medicationStrings } from './strings';
import { useDoseActions } from './use-dose-actions';

const reasons = ['asleep', 'refused', 'unwell', 'ranOut', 'doctor'] as const;
const skipInput = doseEntryInput.pick({ reason: true });

type Props = Subject & { dose: Dose; onClose: () => void };

export function SkipSheet({
  view,
  member,
  dose,
  onClose,
}: Props): ReactElement {
  const t = useStrings(medicationStrings);
  const { skip } = useDoseActions(view, member);
  // An entry that arrives behind the sheet was not seen, so it must not be replaced.
  const [seen] = useState(dose);
  const form = useAppForm({
    schema: skipInput,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => (await skip(seen, reason)) && onClose(),
  });
  const options = reasons
    .map((reason) => t(`dose.reasons.${reason}`))
    .map((label) => ({ label, value: label }));

  return (
    <Sheet
      title={t('dose.skipTitle', { name: dose.name })}
      onClose={() => form.leave(onClose)}
    >
      <ChoiceField
        form={form}
        name="reason"
        label={t('dose.reason')}
        options={options}
      />
      <TextField form={form} name="reason" label={t('dose.ownReason')} />
      <SubmitButton form={form} label={t('dose.markSkipped')} />
    </Sheet>
  );
}
