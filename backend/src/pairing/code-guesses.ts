import { HOUR, MINUTE } from '@family-care/domain';
import { Injectable } from '@nestjs/common';
import {
  GuessLimiter,
  TooManyTries,
  type Limit,
} from '../access/guess-limiter';

const QUARTER_HOUR = 15 * MINUTE;

/** Wrong codes of one sort in an hour, from everyone, before tries get scarce. */
export const USUAL_WRONG_CODES = 1000;

/** Tries left to each address in an hour once they have. */
export const SCARCE_TRIES = 3;

/** The wrong invite codes that all those scarce tries may add up to. */
const SCARCE_INVITE_CEILING = 5000;

type Guesser = { sort: 'invite' | 'pairing'; network: string; userId?: string };

function ownLimits({ network, userId }: Guesser): Limit[] {
  return [
    ...(userId
      ? [{ key: `code by ${userId}`, most: 10, windowMs: QUARTER_HOUR }]
      : []),
    { key: `code from ${network}`, most: 30, windowMs: QUARTER_HOUR },
  ];
}

/** A pairing code is too long to need a ceiling, which could shut anyone out. */
function scarceLimits({ sort, network }: Guesser): Limit[] {
  const key = `scarce ${sort} codes`;
  return [
    { key: `${key} from ${network}`, most: SCARCE_TRIES, windowMs: HOUR },
    ...(sort === 'invite'
      ? [{ key, most: SCARCE_INVITE_CEILING, windowMs: HOUR }]
      : []),
  ];
}

/** Limits wrong codes per account, per address and overall. */
@Injectable()
export class CodeGuesses {
  constructor(private readonly guesses: GuessLimiter) {}

  /** Strangers who use up the overall limit still leave others a few tries. */
  async attempt<Result>(
    guesser: Guesser,
    guess: () => Promise<Result>,
  ): Promise<Result> {
    const own = ownLimits(guesser);
    const key = `${guesser.sort} codes`;
    const overall = { key, most: USUAL_WRONG_CODES, windowMs: HOUR };
    try {
      return await this.guesses.attempt([...own, overall], guess);
    } catch (error) {
      if (!(error instanceof TooManyTries)) throw error;
      return this.guesses.attempt([...own, ...scarceLimits(guesser)], guess);
    }
  }
}
