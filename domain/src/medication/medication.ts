import { z } from 'zod';
import {
  dateField,
  idField,
  orNull,
  sortedSet,
  textField,
  timeField,
  versionField,
  weekdaysField,
} from '../input/fields';
import { limits } from '../input/limits';
import { storedSchema } from '../records/stored';

/** The days and times. A change to these starts on a whole day. */
const scheduleSchema = z.object({
  times: z.array(z.string()),
  weekdays: z.array(z.number()).nullable(),
  everyDays: z.number().nullable(),
  asNeeded: z.boolean(),
  startDate: z.string(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

const prescriptionSchema = scheduleSchema.extend({
  name: z.string(),
  dose: z.string(),
  instructions: z.string().nullable(),
  endDate: z.string().nullable(),
  active: z.boolean(),
});
export type Prescription = z.infer<typeof prescriptionSchema>;

const revisionSchema = prescriptionSchema.extend({
  changedAt: z.string(),
  changedBy: z.string(),
  /** The relative's date from which this revision's schedule counts. */
  scheduleFrom: z.string(),
});
export type MedicationRevision = z.infer<typeof revisionSchema>;

/** The top-level fields repeat the latest revision. */
export const medicationSchema = storedSchema.extend({
  ...prescriptionSchema.shape,
  memberId: z.string(),
  revisions: z.tuple([revisionSchema], revisionSchema),
  /** A deleted medicine is kept for the doses that were recorded. */
  deletedAt: z.string().nullable(),
});
export type Medication = z.infer<typeof medicationSchema>;

export const medicationInput = z.object({
  memberId: idField,
  name: textField(limits.name),
  dose: textField(limits.name),
  instructions: orNull(textField(limits.shortText)),
  times: z
    .array(timeField)
    .max(limits.timesPerMedicine)
    .overwrite(sortedSet)
    .default([]),
  weekdays: orNull(weekdaysField),
  everyDays: orNull(z.int().min(1).max(365)),
  asNeeded: z.boolean().default(false),
  startDate: dateField,
  endDate: orNull(dateField),
  active: z.boolean().default(true),
  version: versionField.optional(),
});
export type MedicationInput = z.output<typeof medicationInput>;
