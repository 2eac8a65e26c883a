import { priceOf, type NamedRequest } from '@family-care/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Panel, Text } from '../../components';
import { useLocale, useStrings } from '../../i18n';
import { space } from '../../theme';
import { pricingStrings } from '../pricing/strings';
import { requestsStrings } from './strings';
import { useRequestWords } from './use-request-words';

/** What the requester and the coordinator both read of a request. */
export function RequestFacts({
  request,
}: {
  request: NamedRequest;
}): ReactElement {
  const t = useStrings(requestsStrings);
  const pricing = useStrings(pricingStrings);
  const locale = useLocale();
  const words = useRequestWords();
  const { hours, hospitalRoom, priceQuoted } = request;
  const price = priceOf({ prices: request, customerStatus: 'none', hours });
  const tier =
    price &&
    pricing(price.total === priceQuoted ? 'price.standard' : 'price.customer');

  const facts: [label: string, value: string | null | false][] = [
    [t('facts.when'), words.when(request)],
    [t('facts.asked'), request.status === 'proposed' && words.asked(request)],
    [t('facts.professional'), request.professionalName],
    [t('facts.beneficiary'), words.beneficiary(request)],
    [t(hospitalRoom ? 'facts.hospital' : 'facts.address'), request.address],
    [t('facts.room'), hospitalRoom],
    [t('facts.duration'), hours !== null && t('hours', { count: hours })],
    ...request.answers.map(({ question, answer }): [string, string] => [
      question[locale],
      answer[locale],
    ]),
    [t('facts.comments'), request.comments],
    [
      t('facts.total'),
      [words.total(priceQuoted), tier].filter(Boolean).join(' · '),
    ],
  ];
  return (
    <Panel title={request.serviceName[locale]}>
      <Card style={styles.card}>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <Column key={label} accessible gap={0}>
              <Text variant="secondary">{label}</Text>
              <Text selectable>{value}</Text>
            </Column>
          ))}
      </Card>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.inset, gap: space.inset },
});
