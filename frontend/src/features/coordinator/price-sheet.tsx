import {
  typedPricesInput,
  type PriceChange,
  type Service,
} from '@family-care/domain';
import { useMemo, type ReactElement } from 'react';
import {
  Panel,
  RowCard,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useAppForm,
  useSnackbar,
} from '../../components';
import { useFormat, useLocale, useStrings } from '../../i18n';
import { useClient, useResource, type Resource } from '../../store';
import { sharedStrings } from '../shared/strings';
import { coordinatorStrings } from './strings';
import { usePairWords } from './use-pair-words';

function PriceHistory({ path }: { path: string }): ReactElement | null {
  const t = useStrings(coordinatorStrings);
  const formerMember = useStrings(sharedStrings)('formerMember');
  const format = useFormat();
  const pair = usePairWords();
  const history = useMemo<Resource<PriceChange[]>>(
    () => ({ name: path, load: ({ request }) => request('GET', path) }),
    [path],
  );
  const { value: changes = [] } = useResource(history);
  if (changes.length === 0) return null;
  return (
    <Panel title={t('prices.history')}>
      {changes.map(({ changedAt, changedByName, ...prices }, index) => (
        <RowCard
          key={index}
          title={pair(prices)}
          detail={`${changedByName ?? formerMember} · ${format.date(changedAt)}, ${format.time(changedAt)}`}
        />
      ))}
    </Panel>
  );
}

export function PriceSheet({
  service,
  onClose,
}: {
  service: Service;
  onClose: () => void;
}): ReactElement {
  const t = useStrings(coordinatorStrings);
  const locale = useLocale();
  const { request, refresh } = useClient();
  const snackbar = useSnackbar();
  const path = `/requests/services/${service.id}`;
  const typed = (cents: number | null): string =>
    ((cents ?? 0) / 100).toLocaleString(locale, {
      useGrouping: false,
      minimumFractionDigits: 2,
    });
  const form = useAppForm({
    schema: typedPricesInput,
    defaultValues: {
      priceCustomer: typed(service.priceCustomer),
      priceStandard: typed(service.priceStandard),
    },
    async onSubmit(prices) {
      await request('PUT', path, prices);
      await refresh();
      snackbar(t('prices.saved'));
      onClose();
    },
  });
  return (
    <Sheet
      title={service.wording.name[locale]}
      onClose={() => form.leave(onClose)}
    >
      <Text variant="secondary">
        {t('prices.hint', { unit: service.wording.unit[locale] })}
      </Text>
      <TextField
        form={form}
        name="priceCustomer"
        kind="decimal"
        label={t('prices.customer')}
      />
      <TextField
        form={form}
        name="priceStandard"
        kind="decimal"
        label={t('prices.standard')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} />
      <PriceHistory path={`${path}/price-changes`} />
    </Sheet>
  );
}
