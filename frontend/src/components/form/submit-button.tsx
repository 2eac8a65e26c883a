import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { commonStrings, useStrings } from '../../i18n';
import { Button, type ButtonProps } from '../button';
import { Column } from '../layout';
import { Notice } from '../notice';
import type { AppForm } from './use-app-form';

type Props<Values extends FieldValues> = Partial<
  Omit<ButtonProps, 'onPress' | 'busy'>
> & { form: AppForm<Values> };

/** Says "Save" unless told, and shows above itself why the last try failed. */
export function SubmitButton<Values extends FieldValues>({
  form: { failure, busy, submit },
  label,
  ...button
}: Props<Values>): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <Column>
      {failure && (
        <Notice
          announce
          maxFontSizeMultiplier={1.3}
          tone={failure.offline ? 'warning' : 'danger'}
          icon={failure.offline ? WifiOff : undefined}
          title={failure.message}
          detail={failure.detail}
        />
      )}
      <Button
        {...button}
        label={label ?? t('save')}
        busy={busy}
        onPress={submit}
      />
    </Column>
  );
}
