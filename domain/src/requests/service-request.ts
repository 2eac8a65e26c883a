import { z } from 'zod';
import {
  dateField,
  decimalField,
  idField,
  instantField,
  orNull,
  textField,
  versionField,
} from '../input/fields';
import { limits } from '../input/limits';
import { because } from '../input/parse-input';
import { wordingSchema } from '../services/service';
import { slots } from './slots';

export const requestStatuses = [
  'pending',
  'proposed',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
] as const;
export type RequestStatus = (typeof requestStatuses)[number];

const cancelCauses = [
  'requester',
  'coordinator',
  'timePassed',
  'memberLeft',
] as const;

export const serviceRequestSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  /** Kept as it was asked for, like the answers: the catalogue may change. */
  serviceName: wordingSchema,
  /** Null, with the personal details blanked, once that account is deleted. */
  requesterId: z.string().nullable(),
  circleId: z.string(),
  /** Null when the request is for the requester. */
  beneficiaryMemberId: z.string().nullable(),
  timeZone: z.string(),
  /** With a `hospitalRoom`, the hospital's name. */
  address: z.string(),
  hospitalRoom: z.string().nullable(),
  date: z.string(),
  slot: z.enum(slots),
  hours: z.number().nullable(),
  durationMinutes: z.number(),
  comments: z.string().nullable(),
  answers: z.array(
    z.object({
      questionId: z.string(),
      optionId: z.string(),
      question: wordingSchema,
      answer: wordingSchema,
    }),
  ),
  /** The pair of unit prices that it was made under. */
  priceCustomer: z.number().nullable(),
  priceStandard: z.number().nullable(),
  /** The total to pay. */
  priceQuoted: z.number().nullable(),
  status: z.enum(requestStatuses),
  proposedStart: z.string().nullable(),
  confirmedStart: z.string().nullable(),
  professionalName: z.string().nullable(),
  declineReason: z.string().nullable(),
  cancelCause: z.enum(cancelCauses).nullable(),
  /** Raised by each status move. */
  version: z.number(),
  createdAt: z.string(),
});
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;

/** A request with the names and the phone that are needed to serve it. */
export const namedRequestSchema = serviceRequestSchema.extend({
  requesterName: z.string().nullable(),
  requesterPhone: z.string().nullable(),
  beneficiaryName: z.string().nullable(),
});
export type NamedRequest = z.infer<typeof namedRequestSchema>;

export const hoursField = decimalField.refine(
  Number.isInteger,
  because({ en: 'Enter whole hours.', es: 'Escribe horas completas.' }),
);

/** Answers as a request holds them, so that one can be sent back as it came. */
const storedAnswers = z
  .array(z.object({ questionId: z.string(), optionId: z.string() }))
  .transform((answers) =>
    Object.fromEntries(answers.map((a) => [a.questionId, a.optionId])),
  );

export const requestInput = z.object({
  serviceId: textField(60),
  circleId: idField,
  beneficiaryMemberId: orNull(idField),
  address: textField(limits.shortText),
  hospitalRoom: orNull(textField(limits.name)),
  date: dateField,
  slot: z.enum(slots),
  hours: orNull(hoursField),
  comments: orNull(textField(limits.longText)),
  /** By question id, the option chosen. */
  answers: z
    .union([z.record(z.string(), z.string()), storedAnswers])
    .default({}),
  /** The total that the person saw. It is compared, never stored. */
  priceShown: z.number().nullish(),
});
export type RequestInput = z.infer<typeof requestInput>;

/** With the `version` that the person saw, a stale action is a 409. */
const seenRequest = z.object({ version: versionField.optional() });

export const requestActionInputs = {
  confirm: seenRequest.extend({
    confirmedStart: instantField,
    professionalName: textField(limits.name),
  }),
  propose: seenRequest.extend({
    proposedStart: instantField,
    professionalName: orNull(textField(limits.name)),
  }),
  decline: seenRequest.extend({ declineReason: textField(limits.shortText) }),
  accept: seenRequest.extend({ proposedStart: instantField.optional() }),
  cancel: seenRequest,
};
export type RequestAction = keyof typeof requestActionInputs;

export const queueInput = z.object({
  /** Every open status, if left out. */
  status: z.enum(['pending', 'proposed', 'confirmed', 'cancelled']).optional(),
});
export type QueueStatus = z.infer<typeof queueInput>['status'];
