import type { Round } from '@family-care/domain';
import type { ReactElement } from 'react';
import { Row, StatusLabel, Text } from '../../components';
import { useStrings } from '../../i18n';
import { statusLooks } from '../medication/dose-status';
import { Block, Section } from './section';
import { myDayStrings } from './strings';

/** The rest of today's rounds, a line each. */
export function OtherRounds({
  rounds,
}: {
  rounds: Round[];
}): ReactElement | null {
  const t = useStrings(myDayStrings);
  if (rounds.length === 0) return null;
  return (
    <Section title={t('medicines')}>
      <Block>
        {rounds.map(({ id, time, doses, open }) => {
          const isTaken = doses.every(({ status }) => status === 'taken');
          const done = isTaken ? 'taken' : 'recorded';
          return (
            <Row key={id} wrap>
              <Text variant="large">{time}</Text>
              <StatusLabel
                large
                {...statusLooks[isTaken ? 'taken' : 'pending']}
                label={t(open.length > 0 ? 'later' : done)}
              />
            </Row>
          );
        })}
      </Block>
    </Section>
  );
}
