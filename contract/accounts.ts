import { z } from 'zod';
import { fuelSchema, idSchema, textSchema, timeSchema } from './fields';
import { FEEDBACK_MAX_LENGTH, PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from './limits';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('Enter an e-mail address'));
const passwordSchema = z.string().min(1, 'Enter your password').max(PASSWORD_MAX_LENGTH);
const newPasswordSchema = z
  .string()
  .min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters`)
  .max(PASSWORD_MAX_LENGTH, `Use at most ${PASSWORD_MAX_LENGTH} characters`);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof signInSchema>;
export const confirmPasswordSchema = z.object({ password: passwordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: textSchema.trim().min(1, 'Enter the code from the e-mail').max(40),
  password: newPasswordSchema,
});
export type ResetConfirm = z.infer<typeof resetConfirmSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  createdAt: timeSchema,
  biometricRequired: z.boolean(),
  defaultPaymentMethodId: z.string().nullable(),
  preferredFuel: fuelSchema,
  deletionRequestedAt: timeSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const userPatchSchema = z
  .object({
    displayName: textSchema.trim().max(80).nullable(),
    biometricRequired: z.boolean(),
    defaultPaymentMethodId: idSchema,
    preferredFuel: fuelSchema,
  })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const feedbackRequestSchema = z.object({
  text: textSchema
    .trim()
    .min(1, 'Write a few words')
    .max(FEEDBACK_MAX_LENGTH, `Use at most ${FEEDBACK_MAX_LENGTH} characters`),
});
export const feedbackSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  text: z.string(),
  createdAt: timeSchema,
});
