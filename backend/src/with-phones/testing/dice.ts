import { createHash } from 'node:crypto';

/** Chance that repeats itself for the same seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string | number) {}

  next = () => this.bytes().readUInt32BE() / 2 ** 32;

  id = () =>
    this.bytes()
      .toString('hex', 0, 16)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

  chance(probability: number) {
    return this.next() < probability;
  }

  between(least: number, most: number) {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)];
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const names = Object.keys(weights) as Name[];
    return this.pick(names.flatMap((name) => Array(weights[name]).fill(name)));
  }

  private bytes() {
    return createHash('sha256').update(`${this.seed} ${this.rolls++}`).digest();
  }
}
