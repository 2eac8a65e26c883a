import { signUpInput } from '@family-care/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  Screen,
  SubmitButton,
  TextField,
  useAppForm,
} from '../../components';
import { useLocale, useStrings } from '../../i18n';
import { replaceWith } from '../../navigation';
import { phoneTimeZone } from '../../platform/phone-settings';
import { useClient } from '../../store';
import { authStrings } from './strings';

export function SignUpScreen(): ReactElement {
  const t = useStrings(authStrings);
  const locale = useLocale();
  const { signUp } = useClient();
  const form = useAppForm({
    schema: signUpInput,
    defaultValues: {
      name: '',
      email: '',
      phone: '',
      password: '',
      policyNumber: '',
    },
    toInput: (values) => ({ ...values, locale, timeZone: phoneTimeZone() }),
    onSubmit: signUp,
  });

  return (
    <Screen layout="thumb">
      <TextField
        form={form}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('name')}
        next="email"
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        next="phone"
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="tel"
        label={t('phone')}
        next="password"
      />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
        next="policyNumber"
      />
      <TextField
        form={form}
        name="policyNumber"
        kind="code"
        label={t('policyNumber')}
        hint={t('policyHint')}
        onSubmitEditing={form.submit}
      />
      <Column>
        <SubmitButton form={form} label={t('createAccount')} />
        <Button
          variant="text"
          label={t('haveAccount')}
          onPress={() => replaceWith('SignIn')}
        />
      </Column>
    </Screen>
  );
}
