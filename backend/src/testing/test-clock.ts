import type { Clock } from '../platform/clock';

/** Stands still until it is set or advanced. */
export class TestClock implements Clock {
  private instant: number;

  constructor(start = '2027-01-12T07:00:00Z') {
    this.instant = Date.parse(start);
  }

  now() {
    return this.instant;
  }

  set(instant: string | number) {
    this.instant = new Date(instant).getTime();
  }

  advance(ms: number) {
    this.instant += ms;
  }
}
