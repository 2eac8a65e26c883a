import { z } from 'zod';
import { locales } from '../input/wording';

const roles = ['member', 'coordinator'] as const;
export const customerStatuses = ['none', 'pending', 'verified'] as const;
export type CustomerStatus = (typeof customerStatuses)[number];

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A relative whose phone was paired has no email, and may have no number. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: z.enum(roles),
  policyNumber: z.string().nullable(),
  customerStatus: z.enum(customerStatuses),
  /** Why a coordinator refused the policy number. */
  policyRefusal: z.string().nullable(),
  locale: z.enum(locales),
  timeZone: z.string(),
  emailAlerts: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
