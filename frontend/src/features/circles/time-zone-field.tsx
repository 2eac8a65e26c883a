import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  FieldFrame,
  RowCard,
  Sheet,
  Text,
  TextBox,
  useAction,
  useField,
  type FieldProps,
} from '../../components';
import { useFormat, useLocale, useStrings } from '../../i18n';
import { useNow } from '../../store';
import { circlesStrings } from './strings';
import type { findZones } from './time-zones';

export function TimeZoneField<Values extends FieldValues>({
  label,
  hint,
  ...binding
}: FieldProps<Values>): ReactElement {
  const t = useStrings(circlesStrings);
  const format = useFormat();
  const locale = useLocale();
  const now = useNow();
  const { value, onChange, error, ref } = useField(binding);
  const [query, setQuery] = useState<string>();
  const [zones, setZones] = useState<{ findZones: typeof findZones }>();
  const { run } = useAction();
  const found = zones?.findZones(query ?? '', locale) ?? [];
  const clockIn = (zone: string): string =>
    `${format.zone(zone)} · ${format.time(now, zone)}`;

  // The list of places is large and seldom needed, so it stays out of the first download.
  async function open(): Promise<void> {
    setZones(await import('./time-zones'));
    setQuery('');
  }

  function choose(timeZone: string): void {
    onChange(timeZone);
    setQuery(undefined);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} ref={ref}>
      <RowCard
        icon={Globe}
        title={clockIn(value)}
        spokenLabel={`${label}: ${clockIn(value)}`}
        pressIcon={Pencil}
        onPress={() => run(open)}
      />
      {query !== undefined && (
        <Sheet title={label} onClose={() => setQuery(undefined)}>
          <FieldFrame label={t('member.searchZone')}>
            <TextBox
              autoFocus
              autoCorrect={false}
              label={t('member.searchZone')}
              value={query}
              onChangeText={setQuery}
            />
          </FieldFrame>
          {found.map(({ timeZone, places }) => (
            <RowCard
              key={timeZone}
              title={clockIn(timeZone)}
              detail={places}
              onPress={() => choose(timeZone)}
            />
          ))}
          {query.trim() && !found.length ? (
            <Text>{t('member.noZone')}</Text>
          ) : null}
        </Sheet>
      )}
    </FieldFrame>
  );
}
