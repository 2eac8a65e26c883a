import type { Price } from '@family-care/domain';
import type { ReactElement } from 'react';
import { Column, Row, Text } from '../../components';
import { useFormat, useStrings } from '../../i18n';
import { useUser } from '../../store';
import { requestFormStrings } from './form-strings';
import { requestsStrings } from './strings';

export function RequestTotal({
  price,
  hours,
}: {
  price: Price;
  hours: number | null;
}): ReactElement {
  const t = useStrings(requestsStrings);
  const form = useStrings(requestFormStrings);
  const { money } = useFormat();
  const isPending = useUser()?.customerStatus === 'pending';
  return (
    <Column gap={0} aria-live="polite">
      <Row wrap>
        <Text variant="panelTitle">
          {form('total', { total: money(price.total) })}
        </Text>
        {hours !== null && (
          <Text variant="secondary">{`${money(price.unitPrice)} × ${t('hours', { count: hours })}`}</Text>
        )}
      </Row>
      {isPending && price.saving > 0 && (
        <Text variant="secondary" color="accent">
          {t('onceVerified', { total: money(price.customerTotal) })}
        </Text>
      )}
    </Column>
  );
}
