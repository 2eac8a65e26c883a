import { compareText, HOUR, localTime } from '@family-care/domain';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { Button, Column, Notice, useAction } from '../../components';
import { useStrings } from '../../i18n';
import { newId, useClient, useNow, type CircleView } from '../../store';
import { UnsentMark } from '../shared/unsent-mark';
import { myDayStrings } from './strings';

/** How long the answer stands in for the button. */
const SAID_FOR = HOUR;

export function ImFine({ view }: { view: CircleView }): ReactElement {
  const { circle, records, me, unsent } = view;
  const t = useStrings(myDayStrings);
  const now = useNow();
  const { write } = useClient();
  const { run } = useAction();
  const [last] = Object.values(records.checkIns)
    .filter(({ memberId, kind }) => memberId === me.id && kind === 'fine')
    .sort((a, b) => compareText(b.recordedAt, a.recordedAt));
  const saidAt = Date.parse(last?.recordedAt ?? '');

  function sayFine(): Promise<void> {
    const checkIn = { id: newId(), body: { memberId: me.id } };
    return write(circle.id, { method: 'PUT', kind: 'checkIns', ...checkIn });
  }

  if (last && now - saidAt < SAID_FOR) {
    const time = localTime(me, saidAt);
    return (
      <Column>
        <Notice large announce tone="done" title={t('saidFine', { time })} />
        {unsent.has(last.id) && <UnsentMark large />}
      </Column>
    );
  }
  return (
    <Button
      large
      variant="tonal"
      icon={Smile}
      label={t('fine')}
      onPress={() => run(sayFine)}
    />
  );
}
