import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  loginEmailSchema,
  timestampSchema,
} from './primitives';
import { MEMBER_ROLES, rowSchemas } from './rows';

export const CODE_LENGTH = 8;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the email`;
const PASSWORD_MESSAGE = 'Use a password of 8 to 200 characters';

const codeSchema = z
  .string(CODE_MESSAGE)
  .transform((text) => text.replace(/[\s-]/g, ''))
  .refine((code) => code.length === CODE_LENGTH && /^\d+$/.test(code), CODE_MESSAGE);
const newPasswordSchema = z
  .string(PASSWORD_MESSAGE)
  .min(8, PASSWORD_MESSAGE)
  .max(200, PASSWORD_MESSAGE);
const displayNameSchema = createRequiredTextSchema('Name', 120, 'Enter your name');
const roleSchema = z.enum(MEMBER_ROLES, 'Choose manager or member');

export const emailRequestSchema = z.object({ email: loginEmailSchema });

export const loginRequestSchema = emailRequestSchema.extend({
  password: z.string('Enter your password').min(1, 'Enter your password'),
});

export const resetRequestSchema = emailRequestSchema.extend({
  code: codeSchema,
  password: newPasswordSchema,
});

export const activateRequestSchema = resetRequestSchema.extend({ displayName: displayNameSchema });

export const companyRequestSchema = z.object({
  name: createRequiredTextSchema('Company name', 120, 'Enter your company’s name'),
});

export const inviteRequestSchema = emailRequestSchema.extend({
  role: roleSchema.default('member'),
});

export const memberUpdateSchema = z
  .object({
    role: roleSchema,
    active: z.boolean('Choose active or deactivated'),
    displayName: displayNameSchema,
  })
  .partial();

export const sessionResponseSchema = z.object({
  token: z.string(),
  member: rowSchemas.member.nullable(),
});

export const companyResponseSchema = z.object({
  company: z.object({ id: idSchema, name: z.string(), createdAt: timestampSchema }),
  member: rowSchemas.member,
});

export type LoginRequest = z.output<typeof loginRequestSchema>;
export type ResetRequest = z.output<typeof resetRequestSchema>;
export type ActivateRequest = z.output<typeof activateRequestSchema>;
export type InviteRequest = z.output<typeof inviteRequestSchema>;
export type MemberUpdate = z.output<typeof memberUpdateSchema>;
export type SessionResponse = z.output<typeof sessionResponseSchema>;
