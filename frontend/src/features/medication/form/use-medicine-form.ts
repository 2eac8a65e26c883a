import {
  localDate,
  medicationInput,
  previewMedication,
  type Medication,
  type MedicationPreview,
} from '@family-care/domain';
import { useState } from 'react';
import type { AppForm } from '../../../components';
import { useStrings } from '../../../i18n';
import { goBack } from '../../../navigation';
import { newId, useClient, useNow } from '../../../store';
import { useEditForm } from '../../shared/use-edit-form';
import type { Subject } from '../../shared/with-relative';
import { recordingOf } from '../dose-writes';
import { useMedicineWords } from '../wording';
import { medicineFormStrings } from './strings';
import { blankValues, bodyOf, valuesOf, type MedicineValues } from './values';

type Answer = 'taken' | 'skipped' | 'unknown';

type MedicineForm = {
  id: string;
  form: AppForm<MedicineValues>;
  preview: MedicationPreview | undefined;
  /** By time, what became of today's doses that have already passed. */
  answers: Record<string, Answer>;
  setAnswer: (time: string, answer: Answer) => void;
};

export function useMedicineForm(
  { view, member }: Subject,
  medication: Medication | undefined,
): MedicineForm {
  const t = useStrings(medicineFormStrings);
  const words = useMedicineWords();
  const { write } = useClient();
  const now = useNow();
  const today = localDate(member, now);
  const [id] = useState(() => medication?.id ?? newId());
  const [answers, setAnswers] = useState<MedicineForm['answers']>({});
  const toInput = (values: MedicineValues): object => ({
    ...bodyOf(values),
    memberId: member.id,
    active: medication?.active,
  });

  const form: AppForm<MedicineValues> = useEditForm({
    record: medication,
    schema: medicationInput,
    blank: blankValues(today),
    valuesOf,
    toInput,
    describe: (record) => ({
      [t('name')]: record.name,
      [t('dose')]: record.dose,
      [t('instructions')]: record.instructions,
      [t('schedule')]: words.schedule(record, today),
    }),
    async onSubmit(input, { version }) {
      const recordings = (preview?.passed ?? []).flatMap((dose) => {
        const answer = answers[dose.time] ?? 'unknown';
        return answer === 'unknown' ? [] : recordingOf(dose, answer);
      });
      const body = { ...input, version };
      await write(view.circle.id, [
        { method: 'PUT', kind: 'medications', id, body },
        ...recordings,
      ]);
      goBack();
    },
  });

  const preview = previewMedication(
    { id, body: toInput(form.watch()) },
    { ...view, userId: view.me.userId ?? '', now },
  );
  return {
    id,
    form,
    preview,
    answers,
    setAnswer: (time, answer) => setAnswers({ ...answers, [time]: answer }),
  };
}
