import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

type Props = { form: { control: unknown }; options?: unknown };

function isSame(before: Props, after: Props): boolean {
  const others = ({ form, options, ...rest }: Props): object => rest;
  return (
    before.form.control === after.form.control &&
    dequal(before.options, after.options) &&
    shallowEqual(others(before), others(after))
  );
}

/** A field follows its own value, so it isn't drawn again when only the rest of the form changes. */
export function memoField<Field extends (props: never) => ReactElement>(
  field: Field,
): Field {
  return memo(
    field as unknown as (props: Props) => ReactElement,
    isSame,
  ) as unknown as Field;
}
