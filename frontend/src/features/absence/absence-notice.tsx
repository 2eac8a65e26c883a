import { absencesAt, medicationsOf, toIso } from '@family-care/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement } from 'react';
import { Button, Notice, useAction, useConfirm } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { useClient, useNow } from '../../store';
import { useMedicineWords } from '../medication/wording';
import type { Subject } from '../shared/with-relative';
import { absenceStrings } from './strings';

export function requestCompanionship(place: {
  circleId: string;
  memberId: string;
}): void {
  goTo('RequestService', {
    ...place,
    serviceId: 'hourly-care',
    inHospital: true,
  });
}

export function AbsenceNotice({ view, member }: Subject): ReactElement | null {
  const t = useStrings(absenceStrings);
  const words = useMedicineWords();
  const client = useClient();
  const confirm = useConfirm();
  const { run, busy } = useAction();
  const now = useNow();
  const place = { circleId: view.circle.id, memberId: member.id };
  // Two people can start one at the same time, and coming home ends both.
  const absences = absencesAt({
    absences: view.records.absences,
    memberId: member.id,
    now,
  });
  const [absence] = absences;
  if (!absence) return null;

  async function end(): Promise<void> {
    const isMeant = await confirm({
      title: t('endTitle', { name: member.displayName }),
      message: t('endMessage'),
      confirmLabel: t('end'),
    });
    if (!isMeant) return;
    const to = toIso(client.now());
    await client.write(
      place.circleId,
      absences.map((open) => ({
        method: 'PUT',
        kind: 'absences',
        id: open.id,
        body: { ...open, to },
      })),
    );
    if (medicationsOf(view.records, member.id).length > 0)
      goTo('ReviewMedicines', place);
  }

  const inHospital = absence.reason === 'hospital';
  return (
    <Notice
      tone="info"
      icon={inHospital ? Hospital : Luggage}
      title={t('since', {
        reason: t(`reasons.${absence.reason}`),
        when: words.moment(member, Date.parse(absence.from), now),
      })}
      detail={t('paused')}
      actions={
        <>
          <Button label={t('end')} busy={busy} onPress={() => run(end)} />
          {inHospital && (
            <Button
              variant="outlined"
              label={t('companionship')}
              onPress={() => requestCompanionship(place)}
            />
          )}
        </>
      }
    />
  );
}
