import { z } from 'zod';
import { policyNumberField } from '../accounts/account-inputs';
import { type CustomerStatus, type User, userSchema } from '../accounts/user';
import { orNull, textField } from '../input/fields';
import { limits } from '../input/limits';
import { because } from '../input/parse-input';
import { forbidden, movedOn } from '../input/refusal';

export type PolicyStanding = CustomerStatus | 'guest' | 'refused';
type Policy = Pick<User, 'customerStatus' | 'policyRefusal'>;

/** Why a person gets the price they get. */
export function policyStanding(
  user: Policy | null | undefined,
): PolicyStanding {
  if (!user) return 'guest';
  const refused = user.customerStatus === 'none' && user.policyRefusal !== null;
  return refused ? 'refused' : user.customerStatus;
}

/** What a coordinator sees of a person whose policy they check. */
export const policyHolderSchema = userSchema
  .pick({
    name: true,
    phone: true,
    policyNumber: true,
    customerStatus: true,
    policyRefusal: true,
  })
  .extend({ userId: z.string() });
export type PolicyHolder = z.infer<typeof policyHolderSchema>;

export const policyDecisionInput = z
  .object({
    /** `none` refuses the number. */
    customerStatus: z.enum(['verified', 'none']),
    reason: orNull(textField(limits.shortText)),
    /** The number that the coordinator checked. */
    policyNumber: policyNumberField.optional(),
  })
  .refine(
    ({ customerStatus, reason }) => customerStatus === 'verified' || !!reason,
    {
      path: ['reason'],
      ...because({
        en: 'Say why, so that the person can put it right.',
        es: 'Explica el motivo, para que la persona pueda corregirlo.',
      }),
    },
  );
export type PolicyDecision = z.infer<typeof policyDecisionInput>;

export function decidePolicy({
  holder,
  decision,
  coordinatorId,
}: {
  holder: PolicyHolder;
  decision: PolicyDecision;
  coordinatorId: string;
}): Policy {
  if (holder.userId === coordinatorId) {
    throw forbidden({
      en: 'Another coordinator must check your own policy.',
      es: 'Tu propia póliza debe comprobarla otra persona de coordinación.',
    });
  }
  const checked = decision.policyNumber ?? holder.policyNumber;
  if (!holder.policyNumber || checked !== holder.policyNumber) {
    throw movedOn('policyChanged', {
      en: 'This person has changed or removed their policy number.',
      es: 'Esta persona ha cambiado o quitado su número de póliza.',
    });
  }
  if (holder.customerStatus === decision.customerStatus) {
    throw movedOn('policyDecided', {
      en: 'This policy has already been checked.',
      es: 'Esta póliza ya se ha comprobado.',
    });
  }
  const { customerStatus, reason } = decision;
  return {
    customerStatus,
    policyRefusal: customerStatus === 'none' ? reason : null,
  };
}

export const policySearchInput = z.object({
  /** Finds a policy that was checked already, in place of the waiting ones. */
  policyNumber: policyNumberField.optional(),
});
