import { limits, noteInput, relativesOf, type Note } from '@family-care/domain';
import { useState, type ReactElement } from 'react';
import {
  ChoiceField,
  Notice,
  Screen,
  Sheet,
  SubmitButton,
  TextField,
  useAppForm,
  type AppForm,
} from '../../components';
import { useStrings } from '../../i18n';
import { goBack, type ScreenProps } from '../../navigation';
import { newId, useCircle, useClient, type CircleView } from '../../store';
import { memberOptions } from '../shared/member-options';
import { notesStrings } from './strings';

type Values = { text: string; memberId: string };

function useNoteForm({
  circleId,
  noteId,
  values,
  onSaved,
}: {
  circleId: string;
  noteId?: string;
  values: Values;
  onSaved: () => void;
}): AppForm<Values> {
  const { write } = useClient();
  const [freshId] = useState(newId);
  return useAppForm({
    schema: noteInput.omit({ updatedAt: true }),
    defaultValues: values,
    async onSubmit(body) {
      await write(circleId, {
        method: 'PUT',
        kind: 'notes',
        id: noteId ?? freshId,
        body,
      });
      onSaved();
    },
  });
}

function NoteFields({
  form,
  view,
}: {
  form: AppForm<Values>;
  view: CircleView;
}): ReactElement {
  const t = useStrings(notesStrings);
  const relatives = relativesOf(view.records);
  return (
    <>
      <TextField
        multiline
        autoFocus
        numberOfLines={7}
        form={form}
        name="text"
        label={t('form.text')}
        hint={t('form.hint')}
        placeholder={t('form.example')}
        limit={limits.longText}
      />
      {relatives.length > 0 && (
        <ChoiceField
          form={form}
          name="memberId"
          label={t('form.memberId')}
          options={[
            ...memberOptions(relatives),
            { value: '', label: t('everyone') },
          ]}
        />
      )}
    </>
  );
}

export function NoteFormScreen({
  route,
}: ScreenProps<'NoteForm'>): ReactElement {
  const { circleId, memberId = '' } = route.params;
  const view = useCircle(circleId);
  const form = useNoteForm({
    circleId,
    values: { text: '', memberId },
    onSaved: goBack,
  });
  return (
    <Screen layout="form" footer={<SubmitButton form={form} />}>
      {view && <NoteFields form={form} view={view} />}
    </Screen>
  );
}

type SheetProps = {
  view: CircleView;
  note: Note;
  /** A deleted note stays deleted, so what is typed is saved as a new one. */
  isDeleted: boolean;
  onClose: () => void;
};

export function EditNoteSheet({
  view,
  note,
  isDeleted,
  onClose,
}: SheetProps): ReactElement {
  const t = useStrings(notesStrings);
  const form = useNoteForm({
    circleId: note.circleId,
    noteId: isDeleted ? undefined : note.id,
    values: { text: note.text, memberId: note.memberId ?? '' },
    onSaved: onClose,
  });
  return (
    <Sheet title={t('titles.edit')} onClose={() => form.leave(onClose)}>
      {isDeleted && !form.busy && (
        <Notice announce tone="warning" title={t('form.deleted')} />
      )}
      <NoteFields form={form} view={view} />
      <SubmitButton form={form} />
    </Sheet>
  );
}
