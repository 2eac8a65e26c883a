import { circleInput, type Circle } from '@family-care/domain';
import type { ReactElement } from 'react';
import { Sheet, SubmitButton, TextField, useAppForm } from '../../components';
import { useStrings } from '../../i18n';
import { circlesStrings } from './strings';
import { useCircleRequest } from './use-circle-request';

export function RenameSheet({
  circle,
  onClose,
}: {
  circle: Circle;
  onClose: () => void;
}): ReactElement {
  const t = useStrings(circlesStrings);
  const request = useCircleRequest(circle.id);
  const form = useAppForm({
    schema: circleInput,
    defaultValues: { name: circle.name },
    onSubmit: (input) => request('PATCH', '', input).then(onClose),
  });
  return (
    <Sheet title={t('rename')} onClose={() => form.leave(onClose)}>
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('setup.name')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}
