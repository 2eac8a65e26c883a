import { localDate, type Medication } from '@family-care/domain';
import { useAction, useConfirm } from '../../components';
import { useStrings } from '../../i18n';
import { goBack, goTo } from '../../navigation';
import { useClient } from '../../store';
import { useDelete } from '../shared/use-delete';
import type { Subject } from '../shared/with-relative';
import { medicationStrings } from './strings';
import { useMedicineWords } from './wording';

type Actions = Record<'edit' | 'stop' | 'resume' | 'remove', () => void>;

export function useMedicineActions(
  { view, member }: Subject,
  medication: Medication,
): Actions {
  const t = useStrings(medicationStrings);
  const remove = useDelete();
  const words = useMedicineWords();
  const client = useClient();
  const confirm = useConfirm();
  const { run } = useAction();
  const { id, name, dose, memberId, revisions, ...fields } = medication;
  const circleId = view.circle.id;

  function setActive(active: boolean): Promise<void> {
    const body = { ...fields, name, dose, memberId, active };
    return client.write(circleId, {
      method: 'PUT',
      kind: 'medications',
      id,
      body,
    });
  }

  async function stop(): Promise<void> {
    const question = {
      title: t('stop.title', { name }),
      message: t('stop.message'),
      confirmLabel: t('stop.action'),
    };
    if (await confirm(question)) await setActive(false);
  }

  async function resume(): Promise<void> {
    const schedule = words.schedule(
      medication,
      localDate(member, client.now()),
    );
    const question = {
      title: t('stop.resumeTitle', { name }),
      message: `${dose} · ${schedule}`,
      confirmLabel: t('stop.resume'),
    };
    if (await confirm(question)) await setActive(true);
  }

  return {
    edit: () =>
      goTo('MedicationForm', { circleId, memberId, medicationId: id }),
    stop: () => run(stop),
    resume: () => run(resume),
    remove: () =>
      remove({
        kind: 'medications',
        record: medication,
        words: {
          title: t('remove.title', { name }),
          message: t('remove.message'),
          done: t('remove.done'),
        },
        onDeleted: goBack,
      }),
  };
}
