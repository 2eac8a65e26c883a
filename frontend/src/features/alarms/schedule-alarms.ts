import { MINUTE, type Alarm, type Locale } from '@family-care/domain';
import { notifier } from '../../platform/notifications';

/** iOS refuses a time that is under a second away. */
const SHORTEST_WAIT = 1500;

type Schedule = {
  alarms: Alarm[];
  locale: Locale;
  /** By the server's clock, which the phone's may not match. */
  now: number;
};

/**
 * Makes the phone hold exactly these alarms, touching only what differs, and
 * says which it set and which it took back.
 */
export async function scheduleAlarms({
  alarms,
  locale,
  now,
}: Schedule): Promise<{ set: string[]; cancelled: string[] }> {
  const clockAhead = Date.now() - now;
  const held = new Map((await notifier.pending()).map((n) => [n.id, n.data]));
  const wanted = new Set(alarms.map(({ id }) => id));
  const cancelled = [...held.keys()].filter((id) => !wanted.has(id));
  for (const id of cancelled) await notifier.cancel(id);

  const set: string[] = [];
  for (const { id, at, about, ...words } of alarms) {
    const [title, body] = [words.title[locale], words.body[locale]];
    const ringsAt = at + clockAhead;
    const drift = Math.round(clockAhead / MINUTE);
    const stamp = [at, drift, title, body].join('|');
    const isTooSoon = ringsAt - Date.now() < SHORTEST_WAIT;
    if (isTooSoon || held.get(id)?.stamp === stamp) continue;
    const data = { ...about, stamp };
    await notifier.post({ id, title, body, data }, ringsAt);
    set.push(id);
  }
  return { set, cancelled };
}

/** Takes down what is on the lock screen but has been dealt with. */
export async function dismissAllBut(ids: string[]): Promise<void> {
  for (const id of await notifier.shownIds()) {
    if (!ids.includes(id)) await notifier.dismiss(id);
  }
}
