import { isJustRecorded, localDate, type Round } from '@family-care/domain';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, StatusLabel, Text } from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { useFreshness, useNow, type CircleView } from '../../store';
import { statusLooks } from '../medication/dose-status';
import {
  decidingEntries,
  useDoseActions,
} from '../medication/use-dose-actions';
import { useMedicineWords } from '../medication/wording';
import { UnsentMark } from '../shared/unsent-mark';
import { useDayName } from '../shared/use-day-name';
import { Block, Lines, Section } from './section';
import { myDayStrings } from './strings';

/** A shaky hand taps twice, and the second tap must not undo the first. */
const DOUBLE_TAP = 800;

function useJustTapped(): [boolean, () => void] {
  const [isRecent, setIsRecent] = useState(false);
  useEffect(() => {
    if (!isRecent) return;
    const timer = setTimeout(() => setIsRecent(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [isRecent]);
  return [isRecent, () => setIsRecent(true)];
}

type Props = { view: CircleView; round: Round };

export function RoundCard({ view, round }: Props): ReactElement {
  const t = useStrings(myDayStrings);
  const common = useStrings(commonStrings);
  const words = useMedicineWords();
  const dayName = useDayName();
  const now = useNow();
  const { isStale } = useFreshness(view.circle.id);
  const { take, undo } = useDoseActions(view, view.me);
  const [wasJustTapped, tapped] = useJustTapped();

  const { date, time, doses, open, state } = round;
  const today = localDate(view.me, now);
  const day = dayName(date, today).toLowerCase();
  const isMissed = state === 'missed';
  const hers = decidingEntries(
    doses.filter((dose) => isJustRecorded(dose, now)),
  ).filter(({ recordedBy }) => recordedBy === view.me.userId);
  const warning =
    (doses.some(({ conflict }) => conflict) && t('twice')) ||
    (open.length > 0 && isStale && t('stale'));

  return (
    <Section
      title={
        date === today ? t('roundAt', { time }) : t('roundOn', { time, day })
      }
    >
      <Block>
        {doses
          .filter(({ entryId }) => entryId)
          .map(({ id, name, dose, status }) => (
            <Lines key={id} title={name} details={[dose]}>
              <StatusLabel
                large
                {...statusLooks[status]}
                label={words.status(status)}
              />
            </Lines>
          ))}
        {isMissed && <Text variant="large">{t('missed')}</Text>}
        {open.map(({ id, name, dose, instructions }) => (
          <Lines key={id} title={name} details={[dose, instructions]} />
        ))}
        {warning && <StatusLabel large tone="warning" label={warning} />}
        {hers.some(({ id }) => view.unsent.has(id)) && <UnsentMark large />}
        {open.length > 0 && (
          <Button
            large
            variant={isMissed ? 'outlined' : 'filled'}
            icon={isMissed ? undefined : Check}
            label={t(isMissed ? 'alreadyTaken' : 'taken')}
            spokenLabel={t(isMissed ? 'alreadyTakenAt' : 'takenAt', { time })}
            disabled={wasJustTapped}
            onPress={() => take(open).then(tapped)}
          />
        )}
        {hers.length > 0 && (
          <Button
            large
            variant="outlined"
            label={common('undo')}
            spokenLabel={t('undoAt', { time })}
            disabled={wasJustTapped}
            onPress={() => undo(hers).then(tapped)}
          />
        )}
      </Block>
    </Section>
  );
}
