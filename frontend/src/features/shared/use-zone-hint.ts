import { offsetAt } from '@family-care/domain';
import { useFormat, useStrings } from '../../i18n';
import { phoneTimeZone } from '../../platform/phone-settings';
import { useNow } from '../../store';
import { sharedStrings } from './strings';

/** For a time field that is read on another clock than the phone's. */
export function useZoneHint(): (timeZone: string) => string | undefined {
  const t = useStrings(sharedStrings);
  const format = useFormat();
  const now = useNow();
  return (zone) =>
    offsetAt(now, zone) === offsetAt(now, phoneTimeZone())
      ? undefined
      : t('inZone', { zone: format.zone(zone) });
}
