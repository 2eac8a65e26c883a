import { policyNumberField } from '@family-care/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  Sheet,
  SubmitButton,
  TextField,
  useAppForm,
  useSnackbar,
} from '../../components';
import { useStrings } from '../../i18n';
import { useClient, useUser } from '../../store';
import { policyStrings } from './policy-strings';

const schema = z.object({ policyNumber: policyNumberField });

export function PolicySheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const t = useStrings(policyStrings);
  const snackbar = useSnackbar();
  const { updateMe } = useClient();
  const user = useUser();
  const form = useAppForm({
    schema,
    defaultValues: { policyNumber: user?.policyNumber ?? '' },
    async onSubmit(input) {
      const stillVerified =
        user?.customerStatus === 'verified' &&
        input.policyNumber === user.policyNumber;
      await updateMe(input);
      if (!stillVerified) snackbar(t('sent'));
      onClose();
    },
  });
  return (
    <Sheet title={t('title')} onClose={() => form.leave(onClose)}>
      <TextField
        form={form}
        name="policyNumber"
        kind="code"
        label={t('number')}
        hint={t('numberHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('send')} />
    </Sheet>
  );
}
