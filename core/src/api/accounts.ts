import {z} from 'zod';
import {
  EMAIL_PATTERN,
  LANGUAGES,
  MAX_BOW_OFFSET_M,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  NIGHT_MODES,
  NOTICE_KINDS,
  UNIT_SYSTEMS,
} from '../limits';
import {
  changedAtSchema,
  latLonSchema,
  requiredTextSchema,
  textSchema,
} from './common';
import {photoUrlSchema} from './media';
import {zoneSchema} from './zones';

/** What anyone who is signed in may know of a user. */
export const sailorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: photoUrlSchema.nullable(),
});
export type Sailor = z.infer<typeof sailorSchema>;

const userSettingsSchema = z.object({
  displayName: requiredTextSchema(MAX_NAME_LENGTH),
  photoUrl: photoUrlSchema.nullable(),
  language: z.enum(LANGUAGES).nullable(),
  units: z.enum(UNIT_SYSTEMS),
  nightMode: z.enum(NIGHT_MODES),
  startAssistEnabled: z.boolean(),
  bowOffsetM: z.number().min(0).max(MAX_BOW_OFFSET_M),
  privacyCenter: latLonSchema.nullable(),
  privacyRadiusM: zoneSchema.shape.radiusM,
  approveFollowers: z.boolean(),
  matchPublicSails: z
    .boolean()
    .describe(
      "Sailors who both have this on are told of each other's public sails nearby",
    ),
  silenced: z
    .array(z.enum(NOTICE_KINDS))
    .max(NOTICE_KINDS.length)
    .describe('No notice of these kinds is made'),
});

/** The account, as only its owner gets it. */
export const userSchema = userSettingsSchema.extend({
  id: z.string(),
  /** `null` for an account that signs in through a provider. */
  email: z.string().nullable(),
  /** From the home port's centre to its hidden circle's. */
  privacyOffset: zoneSchema.shape.offset,
  zones: z.array(zoneSchema).optional().describe('All but the home port'),
  formerZones: z
    .array(zoneSchema.pick({center: true, offset: true}))
    .optional()
    .describe('A new zone near one of these gets its offset'),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = userSettingsSchema
  .partial()
  .extend({changedAt: changedAtSchema});
export type UserChanges = z.infer<typeof userChangesSchema>;

export const accountDeletionSchema = z.object({confirm: z.literal('DELETE')});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(MAX_EMAIL_LENGTH)
  .regex(EMAIL_PATTERN, 'Invalid email address')
  .pipe(textSchema(MAX_EMAIL_LENGTH));

const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

/** A browser asks for its refresh token as an HttpOnly cookie, out of any script's reach. */
const useCookie = z.boolean().optional();

export const emailSignInSchema = z
  .object({
    email: emailSchema,
    password: passwordSchema,
    create: z.boolean().optional(),
    displayName: requiredTextSchema(MAX_NAME_LENGTH).optional(),
    useCookie,
  })
  .refine(({create, displayName}) => !create || displayName, {
    path: ['displayName'],
    message: 'A new account needs a name',
  });
export type EmailSignIn = z.infer<typeof emailSignInSchema>;

export const PROVIDERS = ['apple', 'google', 'facebook'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const providerSignInSchema = z.object({
  provider: z.enum(PROVIDERS),
  /** An identity token or, from Facebook on Android, an access token. */
  idToken: z.string().min(1).max(8192),
  /** As the app made it, before any hashing. */
  nonce: z.string().max(256).optional(),
  /** Apple's. It lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(1024).optional(),
  /** Apple tells the name to the app alone, and only once. */
  displayName: textSchema(MAX_NAME_LENGTH).optional(),
  useCookie,
});
export type ProviderSignIn = z.infer<typeof providerSignInSchema>;

/** For a refresh or a sign-out. With no token in it, the cookie is used. */
export const refreshSchema = z.object({
  refreshToken: z.string().max(256).nullish(),
});

export const sessionSchema = z.object({
  token: z.string(),
  /** `null` when it went into the cookie. */
  refreshToken: z.string().nullable(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signInOptionsSchema = z.object({
  providers: z.array(z.enum(PROVIDERS)),
  /** Whether the server can send a password-reset link. */
  mail: z.boolean(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const resetRequestSchema = z.object({
  email: emailSchema,
  /** The mail's language, where the account has not chosen one. */
  language: z.enum(LANGUAGES).optional(),
});
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const passwordResetSchema = z.object({
  token: z.string().max(256),
  password: passwordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
