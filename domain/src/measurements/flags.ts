import type { MeasurementType } from './measurement';
import { inBaseUnit, type Reading } from './ranges';

/** The limits that a relative's doctor may replace. */
export const usualLimits = {
  heartRateLow: 50,
  heartRateHigh: 100,
  oxygenLow: 94,
};

export type OwnLimits = Record<keyof typeof usualLimits, number | null> | null;

/** A value is flagged below one limit, and above another or from it on. */
export type FlagLimits = { below?: number; above?: number; from?: number };

type Flag = 'high' | 'low';

/** In the base unit, for each of a reading's values. */
export function flagLimits(
  type: MeasurementType,
  own: OwnLimits,
): FlagLimits[] {
  const limit = (name: keyof typeof usualLimits): number =>
    own?.[name] ?? usualLimits[name];
  switch (type) {
    case 'temperature':
      return [{ from: 38 }];
    case 'glucose':
      return [{ below: 70, above: 180 }];
    case 'bloodPressure':
      return [{ below: 90, from: 140 }, { from: 90 }];
    case 'heartRate':
      return [{ below: limit('heartRateLow'), above: limit('heartRateHigh') }];
    case 'oxygen':
      return [{ below: limit('oxygenLow') }];
    case 'weight':
      return [{}];
  }
}

export function valuesOf({ value1, value2 }: Reading): number[] {
  return value2 === null ? [value1] : [value1, value2];
}

/** The flag of each of a reading's values. */
export function valueFlags(reading: Reading, own: OwnLimits): (Flag | null)[] {
  const limits = flagLimits(reading.type, own);
  return valuesOf(reading).map((typed, index) => {
    const {
      below = 0,
      above = Infinity,
      from = Infinity,
    } = limits[index] ?? {};
    const value = inBaseUnit(reading, typed);
    if (value > above || value >= from) return 'high';
    return value < below ? 'low' : null;
  });
}

export function flagOf(reading: Reading, own: OwnLimits): Flag | null {
  return valueFlags(reading, own).find(Boolean) ?? null;
}

export function isFlagged(reading: Reading, own: OwnLimits): boolean {
  return flagOf(reading, own) !== null;
}
