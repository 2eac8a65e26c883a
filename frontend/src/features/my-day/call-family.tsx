import { currentMembers } from '@family-care/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useStrings } from '../../i18n';
import type { CircleView } from '../../store';
import { useCall } from '../shared/use-call';
import { Section } from './section';
import { myDayStrings } from './strings';

export function CallFamily({
  view,
}: {
  view: CircleView;
}): ReactElement | null {
  const t = useStrings(myDayStrings);
  const call = useCall();
  const family = currentMembers(view.records).flatMap(
    ({ id, displayName: name, phone }) =>
      phone && id !== view.me.id ? { id, name, phone } : [],
  );
  if (family.length === 0) return null;
  return (
    <Section title={t('family')}>
      {family.map(({ id, name, phone }) => (
        <Button
          key={id}
          large
          variant="outlined"
          label={t('call', { name })}
          onPress={() => call(phone)}
        />
      ))}
    </Section>
  );
}
