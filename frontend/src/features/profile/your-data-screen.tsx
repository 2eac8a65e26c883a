import type { ReactElement } from 'react';
import { Panel, Screen, Text } from '../../components';
import { useStrings } from '../../i18n';
import { profileStrings } from './strings';

const topics = ['account', 'circle', 'requests', 'phone', 'others'] as const;

export function YourDataScreen(): ReactElement {
  const t = useStrings(profileStrings);
  return (
    <Screen>
      {topics.map((topic) => (
        <Panel key={topic} title={t(`data.${topic}`)}>
          <Text>{t(`data.${topic}Text`)}</Text>
        </Panel>
      ))}
    </Screen>
  );
}
