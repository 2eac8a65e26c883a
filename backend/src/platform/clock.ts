/** The server's only source of time. Never use `Date.now()` or SQL's `now()`. */
export abstract class Clock {
  /** Epoch milliseconds. */
  abstract now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
