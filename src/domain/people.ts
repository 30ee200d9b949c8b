import {z} from 'zod';
import {id, ownership, text} from './fields';
import {LIMITS} from './limits';

export const identitySchema = z.object(ownership);
export type Identity = z.infer<typeof identitySchema>;

/** The custom claims on an account. Only the server sets them. */
export const claimsSchema = z.object({
  role: z.enum(['driver', 'dispatch']),
  orgId: id,
});
export type Claims = z.infer<typeof claimsSchema>;

export const driverSchema = z.object({
  id,
  orgId: id,
  displayName: text(1, LIMITS.name),
  email: z.string(),
  /** A BCP 47 tag. */
  locale: z.string(),
  active: z.boolean(),
});
export type Driver = z.infer<typeof driverSchema>;

/** One thing that a driver shows or explains at a fitting, in each language. */
export const checklistPointSchema = z.object({
  id,
  en: text(1, LIMITS.reason),
  es: text(1, LIMITS.reason),
});
export type ChecklistPoint = z.infer<typeof checklistPointSchema>;

export const organizationSchema = z.object({
  id,
  name: text(1, LIMITS.name),
  timeZone: z.string(),
  dispatchPhone: text(1, LIMITS.phone).nullable(),
  features: z.object({translation: z.boolean()}),
  fittingChecklist: z.array(checklistPointSchema).max(LIMITS.checklistPoints),
});
export type Organization = z.infer<typeof organizationSchema>;
