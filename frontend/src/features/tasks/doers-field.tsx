import type { Member } from '@family-care/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  FieldFrame,
  MultiChoiceChips,
  useField,
  type FieldProps,
} from '../../components';
import { useFormat, useStrings } from '../../i18n';
import { memberOptions } from '../shared/member-options';
import { tasksStrings } from './strings';

type Props<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'form' | 'name'
> & {
  members: Member[];
  /** A task that happens once has one person at most. */
  takesTurns: boolean;
};

export function DoersField<Values extends FieldValues>({
  members,
  takesTurns,
  ...binding
}: Props<Values>): ReactElement {
  const t = useStrings(tasksStrings);
  const format = useFormat();
  const { value, onChange, error, ref } = useField(binding);
  const chosen: string[] = takesTurns ? value : value.slice(0, 1);
  const names = chosen.flatMap(
    (id) => members.find((member) => member.id === id)?.displayName ?? [],
  );
  const hint =
    names.length > 1
      ? t('form.turns', { names: format.list(names) })
      : t('form.chooseTurns');
  const label = t('form.assigneeIds');
  return (
    <FieldFrame
      label={label}
      hint={takesTurns ? hint : undefined}
      error={error}
      ref={ref}
    >
      <MultiChoiceChips
        label={label}
        options={memberOptions(members)}
        value={chosen}
        onChange={(ids) => onChange(takesTurns ? ids : ids.slice(-1))}
      />
    </FieldFrame>
  );
}
