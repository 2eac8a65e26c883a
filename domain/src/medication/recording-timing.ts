import { DAY, HOUR } from '../time/instants';

export const ASK_IF_EARLIER_THAN = 2 * HOUR;
const EARLIEST_RECORDING = 12 * HOUR;
export const LATEST_RECORDING = 7 * DAY;

export function recordingTiming(
  scheduledAt: number,
  now: number,
): 'tooEarly' | 'early' | 'fine' | 'tooLate' {
  if (scheduledAt - now > EARLIEST_RECORDING) return 'tooEarly';
  if (scheduledAt - now > ASK_IF_EARLIER_THAN) return 'early';
  return now - scheduledAt > LATEST_RECORDING ? 'tooLate' : 'fine';
}
