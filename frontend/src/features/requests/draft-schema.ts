import {
  because,
  brokenRequestRules,
  limits,
  requestInput,
  textField,
  type Member,
  type RequestInput,
  type Service,
} from '@family-care/domain';
import { z } from 'zod';
import type { Beneficiary } from './request-draft';

const ruledFields = requestInput.pick({
  date: true,
  slot: true,
  hours: true,
  comments: true,
});

/** Checks a draft by the server's own rules, and turns it into the server's input. */
export function draftSchema({
  service,
  people,
  ownZone,
  now,
}: {
  service: Service;
  people: Beneficiary[];
  ownZone: string;
  now: () => number;
}): z.ZodType<RequestInput> {
  const memberOf = (id: string): Member | undefined =>
    people.find(({ member }) => member.id === id)?.member;
  const common = z.object({
    ...ruledFields.shape,
    beneficiaryMemberId: z
      .string()
      .refine(
        memberOf,
        because({ en: 'Choose who it is for.', es: 'Elige para quién es.' }),
      ),
    answers: requestInput.shape.answers,
  });
  const { address } = requestInput.shape;
  return z
    .discriminatedUnion('inHospital', [
      common.extend({ inHospital: z.literal(false), address }),
      common.extend({
        inHospital: z.literal(true),
        hospitalName: address,
        hospitalRoom: textField(limits.name),
      }),
    ])
    .superRefine((draft, context) => {
      const timeZone = memberOf(draft.beneficiaryMemberId)?.timeZone ?? ownZone;
      const input = { hospitalRoom: null, ...draft };
      for (const { field, text } of brokenRequestRules({
        input,
        service,
        timeZone,
        now: now(),
      })) {
        context.addIssue({ code: 'custom', path: [field], ...because(text) });
      }
    })
    .transform((draft) =>
      requestInput.parse({
        ...draft,
        ...(draft.inHospital && { address: draft.hospitalName }),
        serviceId: service.id,
        circleId: memberOf(draft.beneficiaryMemberId)?.circleId,
        answers: Object.fromEntries(
          Object.entries(draft.answers).filter(([, option]) => option),
        ),
      }),
    );
}
