import { compareText } from '../lists';
import { DAY } from '../time/instants';
import type { Alert } from './alert';

/** An unsettled alert asks for a person for as long as Home flags its cause. */
export function isPressing(alert: Alert | undefined, now: number): boolean {
  return !!alert && !alert.settledAt && now - Date.parse(alert.raisedAt) <= DAY;
}

export function latestFirst(a: Alert, b: Alert): number {
  return compareText(b.raisedAt, a.raisedAt) || compareText(b.id, a.id);
}
