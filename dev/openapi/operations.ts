import * as core from '@lotline/core';
import { z } from 'zod';

export interface Operation {
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  form?: z.ZodType;
  /** A schema for a JSON body, or a description for a response without one or for an error. */
  responses: Record<number, z.ZodType | string>;
}

const { rowSchemas } = core;

const syncResponseSchema = core.syncEnvelopeSchema.extend({
  rows: z.object(
    Object.fromEntries(
      core.ENTITIES.map((entity) => [
        core.SYNC_KEYS[entity],
        z.array(z.union([rowSchemas[entity], core.rowHeaderSchema])).optional(),
      ]),
    ),
  ),
});

const changeSchemas = Object.entries(core.fieldSchemas).map(
  ([entity, fields]: [string, z.ZodObject]) =>
    core.wireChangeSchema.extend({
      entity: z.literal(entity),
      payload: fields.extend({ updatedAt: core.timestampSchema }).partial(),
    }),
);

const INVALID_CODE = 'The code is wrong, spent or expired';
const RATE_LIMITED = 'Too many tries';

/** Every route, keyed by its method and path. */
export const OPERATIONS: Record<string, Operation> = {
  'get /health': {
    summary: 'Check that the server can reach its database',
    responses: { 200: z.object({ status: z.literal('ok') }) },
  },
  'post /auth/signup': {
    summary: 'Mail a sign-up code, if the address has no login',
    body: core.emailRequestSchema,
    responses: { 204: 'The same for any address', 429: RATE_LIMITED },
  },
  'post /auth/activate': {
    summary: 'Redeem a sign-up or invite code',
    body: core.activateRequestSchema,
    responses: {
      200: core.sessionResponseSchema,
      400: INVALID_CODE,
      409: 'The login cannot leave its company',
      429: RATE_LIMITED,
    },
  },
  'post /auth/login': {
    summary: 'Start a session',
    body: core.loginRequestSchema,
    responses: {
      200: core.sessionResponseSchema,
      400: 'Wrong email or password',
      429: RATE_LIMITED,
    },
  },
  'post /auth/forgot': {
    summary: 'Mail a reset code, if the address has a login',
    body: core.emailRequestSchema,
    responses: { 204: 'The same for any address', 429: RATE_LIMITED },
  },
  'post /auth/reset': {
    summary: 'Set a new password',
    body: core.resetRequestSchema,
    responses: {
      204: 'Every session of the login has ended',
      400: INVALID_CODE,
      429: RATE_LIMITED,
    },
  },
  'post /auth/logout': {
    summary: 'End the bearer’s session',
    responses: { 204: 'The session has ended' },
  },
  'post /companies': {
    summary: 'Create a company, with the caller as its manager',
    body: core.companyRequestSchema,
    responses: { 201: core.companyResponseSchema, 409: 'The caller is an active member already' },
  },
  'post /members/invite': {
    summary: 'Mail an invite code',
    body: core.inviteRequestSchema,
    responses: {
      204: 'The mail was sent',
      403: 'The caller is not a manager',
      409: 'That person is on the team already',
      429: RATE_LIMITED,
      503: 'The mail was not sent',
    },
  },
  'patch /members/{id}': {
    summary: 'Change a member’s role, active state or name',
    body: core.memberUpdateSchema,
    responses: {
      200: rowSchemas.member,
      403: 'Only one’s own name can be changed without the manager role',
      409: 'No active manager would be left, or the member is active elsewhere',
    },
  },
  'get /sync': {
    summary: 'Read one page of the rows stored after `since`',
    query: core.syncQuerySchema,
    responses: { 200: syncResponseSchema },
  },
  'post /changes': {
    summary: 'Apply changes in order',
    body: core.changesRequestSchema.extend({
      changes: z.array(z.union(changeSchemas)).max(core.MAX_CHANGES_PER_REQUEST),
    }),
    responses: {
      200: core.changesResponseSchema,
      409: '`epoch` is not the server’s',
      413: 'More than 500 changes or 5 MB',
    },
  },
  'get /history': {
    summary: 'Read one page of a row’s edits, newest first',
    query: core.historyQuerySchema,
    responses: { 200: core.historyResponseSchema, 404: 'The row is missing or deleted' },
  },
  'post /attachments': {
    summary: 'Upload a file. A retry with the same `id` gets 200',
    form: core.uploadFieldsSchema.partial({ fileName: true }).extend({ file: z.file() }),
    responses: {
      200: rowSchemas.attachment,
      201: rowSchemas.attachment,
      404: 'The account or jobsite is missing',
      413: core.FILE_TOO_LARGE_MESSAGE,
      415: 'The bytes are not of an allowed type',
    },
  },
  'get /attachments/{id}/file': {
    summary: 'Download a file',
    responses: { 200: 'The file’s bytes' },
  },
  'get /attachments/{id}/thumbnail': {
    summary: 'Download an image’s thumbnail',
    responses: { 200: 'A JPEG of at most 400 pixels', 404: 'The file has no thumbnail' },
  },
  'patch /attachments/{id}': {
    summary: 'Rename a file',
    body: core.fieldSchemas.attachment,
    responses: { 200: rowSchemas.attachment },
  },
  'delete /attachments/{id}': {
    summary: 'Delete a file',
    responses: { 204: 'The file is deleted' },
  },
  'get /geocode': {
    summary: 'Suggest up to 8 addresses, best first',
    query: core.geocodeQuerySchema,
    responses: { 200: core.geocodeResponseSchema },
  },
};
