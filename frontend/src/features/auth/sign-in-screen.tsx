import { signInInput } from '@family-care/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  Screen,
  SubmitButton,
  TextField,
  useAppForm,
} from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { useClient } from '../../store';
import { authStrings } from './strings';

export function SignInScreen(): ReactElement {
  const t = useStrings(authStrings);
  const { signIn } = useClient();
  const form = useAppForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
    askBeforeDiscard: false,
  });

  return (
    <Screen layout="thumb">
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        next="password"
      />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      <Column>
        <SubmitButton form={form} label={t('signIn')} />
        <Button
          variant="text"
          label={t('link.offer')}
          onPress={() => goTo('MagicLink', { email: form.getValues('email') })}
        />
      </Column>
    </Screen>
  );
}
