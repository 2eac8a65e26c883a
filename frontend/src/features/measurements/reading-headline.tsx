import type { Measurement, Member } from '@family-care/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Text } from '../../components';
import { FlagLabel } from './flag-label';
import { useReadingTime } from './use-reading-time';
import { useReadingWords } from './use-reading-words';

/** The reading that heads a chart. */
export function ReadingHeadline({
  reading,
  member,
}: {
  reading: Measurement;
  member: Member;
}): ReactElement {
  const words = useReadingWords();
  const timeOf = useReadingTime(member);
  return (
    <View>
      <Row wrap>
        <Text color="secondary">
          <Text variant="display">{words.numbers(reading)}</Text>{' '}
          {words.unit(reading.unit)}
        </Text>
        <FlagLabel reading={reading} own={member.ownLimits} />
      </Row>
      <Text variant="secondary">{timeOf(reading)}</Text>
    </View>
  );
}
