import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { commonStrings, useStrings } from '../../i18n';
import { IconButton } from '../button';
import { TextBox, type TextBoxProps } from '../text-box';
import { FieldFrame, useField, type FieldProps } from './field';
import { memoField } from './memo-field';

const plain = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...plain, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  password: { ...plain, autoComplete: 'current-password' },
  newPassword: { ...plain, autoComplete: 'new-password' },
  code: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
  // The value stays text: the domain's `decimalField` reads a comma or a point.
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
} satisfies Record<string, Partial<TextBoxProps>>;

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextBoxProps, 'maxLength'> & {
    kind?: keyof typeof keyboards;
    /** Shows a counter. Longer text is refused by the schema, never cut off. */
    limit?: number;
    /** The field that the keyboard's Next key moves to. */
    next?: Path<Values>;
  };

export const TextField = memoField(function TextField<
  Values extends FieldValues,
>({
  form,
  name,
  label,
  hint,
  kind = 'text',
  limit,
  next,
  ...props
}: Props<Values>): ReactElement {
  const t = useStrings(commonStrings);
  const { value, onChange, onBlur, ref, error } = useField({ form, name });
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const text = String(value ?? '');

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={limit ? `${text.length}/${limit}` : undefined}
    >
      <TextBox
        ref={ref}
        label={label}
        accessibilityHint={error ?? hint}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        secureTextEntry={secret && !revealed}
        trailing={
          secret && (
            <IconButton
              icon={revealed ? EyeOff : Eye}
              label={t(revealed ? 'hidePassword' : 'showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...(next && {
          enterKeyHint: 'next',
          blurOnSubmit: false,
          onSubmitEditing: () => form.setFocus(next),
        })}
        {...keyboards[kind]}
        {...props}
      />
    </FieldFrame>
  );
});
