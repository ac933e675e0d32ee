import { z } from 'zod';
import { opaqueId, timeZoneHintSchema, timeZoneSchema } from '../wire/fields.ts';

const EMAIL_MESSAGE = 'Give an email address like name@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  // Copying an address from a contact card brings invisible marks along.
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254, EMAIL_MESSAGE)
  .regex(/^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, EMAIL_MESSAGE);

const PASSWORD_TOO_LONG = 'A password can have at most 200 characters.';

const newPasswordSchema = z
  .string('Choose a password.')
  .min(8, 'Choose a password of 8 characters or more.')
  .max(200, PASSWORD_TOO_LONG);

const givenPasswordSchema = z.string('Enter your password.').min(1, 'Enter your password.').max(200, PASSWORD_TOO_LONG);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  timezone: timeZoneSchema.nullish(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = signUpSchema.extend({ password: givenPasswordSchema, timezone: timeZoneHintSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const signOutSchema = z.object({ refreshToken: refreshTokenSchema.shape.refreshToken.nullish() });

export const passwordChangeSchema = z.object({ currentPassword: givenPasswordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountDeletionSchema = z.object({ password: givenPasswordSchema });

export const deviceSchema = z.object({
  token: opaqueId('The device token', 500),
  platform: z.enum(['ios', 'android', 'web'], 'Choose ios, android or web.').nullish(),
});
export type Device = z.infer<typeof deviceSchema>;

/** What the app may know of a server before anyone signs in. */
export const serverInfoSchema = z.object({
  /** Where "Forgot password?" sends people; null when the operator has given no address. */
  contactEmail: z.string().nullable(),
  /** `test`: local receipts count and no money is charged. `unavailable`: every receipt is refused. */
  purchases: z.enum(['test', 'unavailable']),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
