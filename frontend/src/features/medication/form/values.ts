import type { Prescription } from '@family-care/domain';

export const patterns = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

export type MedicineValues = {
  name: string;
  dose: string;
  instructions: string;
  pattern: (typeof patterns)[number];
  weekdays: number[];
  everyDays: string;
  times: string[];
  startDate: string;
  endDate: string;
};

function patternOf({
  asNeeded,
  weekdays,
  everyDays,
}: Prescription): MedicineValues['pattern'] {
  if (asNeeded) return 'asNeeded';
  if (weekdays) return 'weekdays';
  return everyDays ? 'interval' : 'daily';
}

export function blankValues(today: string): MedicineValues {
  return {
    name: '',
    dose: '',
    instructions: '',
    pattern: 'daily',
    weekdays: [],
    everyDays: '2',
    times: ['09:00'],
    startDate: today,
    endDate: '',
  };
}

export function valuesOf(medicine: Prescription): MedicineValues {
  const blank = blankValues(medicine.startDate);
  return {
    name: medicine.name,
    dose: medicine.dose,
    instructions: medicine.instructions ?? blank.instructions,
    pattern: patternOf(medicine),
    weekdays: medicine.weekdays ?? blank.weekdays,
    everyDays: medicine.everyDays?.toString() ?? blank.everyDays,
    times: medicine.asNeeded ? blank.times : medicine.times,
    startDate: medicine.startDate,
    endDate: medicine.endDate ?? blank.endDate,
  };
}

/** Leaves out what the chosen pattern hides. */
export function bodyOf({
  pattern,
  weekdays,
  everyDays,
  times,
  ...rest
}: MedicineValues): object {
  return {
    ...rest,
    asNeeded: pattern === 'asNeeded',
    times: pattern === 'asNeeded' ? [] : times,
    weekdays: pattern === 'weekdays' ? weekdays : null,
    everyDays: pattern === 'interval' ? Number(everyDays) : null,
  };
}
