import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  ChoiceChips,
  MultiChoiceChips,
  WeekdayChips,
  type Option,
} from '../chips';
import { SwitchRow } from '../switch-row';
import { FieldFrame, useField, type FieldProps } from './field';
import { memoField } from './memo-field';

type ChoiceProps<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<unknown>[];
  multiple?: boolean;
};

export const ChoiceField = memoField(function ChoiceField<
  Values extends FieldValues,
>({
  label,
  hint,
  options,
  multiple,
  ...binding
}: ChoiceProps<Values>): ReactElement {
  const { value, onChange, error, ref } = useField(binding);
  const chips = { label, options, value, onChange };
  return (
    <FieldFrame label={label} hint={hint} error={error} ref={ref}>
      {multiple ? <MultiChoiceChips {...chips} /> : <ChoiceChips {...chips} />}
    </FieldFrame>
  );
});

export const WeekdaysField = memoField(function WeekdaysField<
  Values extends FieldValues,
>({ label, hint, ...binding }: FieldProps<Values>): ReactElement {
  const { value, onChange, error, ref } = useField(binding);
  return (
    <FieldFrame label={label} hint={hint} error={error} ref={ref}>
      <WeekdayChips label={label} value={value ?? []} onChange={onChange} />
    </FieldFrame>
  );
});

export const SwitchField = memoField(function SwitchField<
  Values extends FieldValues,
>({ label, hint, ...binding }: FieldProps<Values>): ReactElement {
  const { value, onChange, error, ref } = useField(binding);
  return (
    <FieldFrame error={error} ref={ref}>
      <SwitchRow
        label={label}
        hint={hint}
        value={Boolean(value)}
        onChange={onChange}
      />
    </FieldFrame>
  );
});
