import { profileInput, type User } from '@family-care/domain';
import type { ReactElement } from 'react';
import { Sheet, SubmitButton, TextField, useAppForm } from '../../components';
import { useStrings } from '../../i18n';
import { useClient } from '../../store';
import { profileStrings } from './strings';

export function DetailsSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactElement {
  const t = useStrings(profileStrings);
  const { updateMe } = useClient();
  const form = useAppForm({
    schema: profileInput,
    defaultValues: { name: user.name, phone: user.phone ?? '' },
    // A paired relative may have no number, and needn't give one.
    toInput: ({ name, phone }) =>
      phone.trim() || user.phone ? { name, phone } : { name },
    onSubmit: (changes) => updateMe(changes).then(onClose),
  });
  return (
    <Sheet title={t('details')} onClose={() => form.leave(onClose)}>
      <TextField
        form={form}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('name')}
        next="phone"
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="tel"
        label={t('phone')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}
