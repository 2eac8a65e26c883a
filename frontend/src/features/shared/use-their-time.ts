import { dateInZone, offsetAt } from '@family-care/domain';
import { useFormat, useStrings } from '../../i18n';
import { phoneTimeZone } from '../../platform/phone-settings';
import { sharedStrings } from './strings';

type TheirTime = (when: string, timeZone: string, text?: string) => string;

/** A time on a relative's clock, with the viewer's own beside it where that differs. */
export function useTheirTime(): TheirTime {
  const t = useStrings(sharedStrings);
  const format = useFormat();
  return (when, timeZone, time = format.time(when, timeZone)) => {
    const at = Date.parse(when);
    const ownZone = phoneTimeZone();
    if (offsetAt(at, timeZone) === offsetAt(at, ownZone)) return time;
    const isSameDay = dateInZone(at, timeZone) === dateInZone(at, ownZone);
    const own = isSameDay ? format.time(at) : format.dayAndTime(at);
    return t('elsewhere', { time, zone: format.zone(timeZone), own });
  };
}
