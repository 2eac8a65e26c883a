import type { PricePair } from '@family-care/domain';
import { useStrings } from '../../i18n';
import { useRequestWords } from '../requests/use-request-words';
import { coordinatorStrings } from './strings';

export function usePairWords(): (prices: PricePair) => string {
  const t = useStrings(coordinatorStrings);
  const { total } = useRequestWords();
  return (prices) =>
    t('prices.pair', {
      customer: total(prices.priceCustomer),
      standard: total(prices.priceStandard),
    });
}
