import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonStrings, useStrings } from '../../i18n';
import { IconButton } from '../button';
import { DateTimeBox } from '../date-time-box';
import { Row } from '../layout';
import { FieldFrame, useField, type FieldProps } from './field';
import { memoField } from './memo-field';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** Offers a button that empties it. */
  optional?: boolean;
  min?: string;
  max?: string;
};

const PickedField = memoField(function PickedField<Values extends FieldValues>({
  form,
  name,
  hint,
  optional,
  ...box
}: Props<Values> & { mode: 'date' | 'time' }): ReactElement {
  const t = useStrings(commonStrings);
  const { value, onChange, error, ref } = useField({ form, name });
  return (
    <FieldFrame label={box.label} hint={hint} error={error} ref={ref}>
      <Row>
        <DateTimeBox {...box} value={value ?? ''} onChange={onChange} />
        {optional && value ? (
          <IconButton
            icon={X}
            label={t('clear', { label: box.label })}
            onPress={() => onChange('')}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
});

/** Its value is `YYYY-MM-DD`, or empty. */
export function DateField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  return <PickedField {...props} mode="date" />;
}

/** Its value is `HH:mm`, or empty. */
export function TimeField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  return <PickedField {...props} mode="time" />;
}
