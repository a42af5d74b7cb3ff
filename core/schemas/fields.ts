import { z } from 'zod';
import { optionalAddressSchema } from './address';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  optionalEmailSchema,
  timestampSchema,
} from './primitives';

export const ACCOUNT_TYPES = ['lead', 'customer'] as const;
export const STATUSES_BY_ACCOUNT_TYPE = {
  lead: ['new', 'contacted', 'quoted', 'won', 'lost'],
  customer: ['active', 'inactive'],
} as const;
export const ACCOUNT_STATUSES = [
  ...STATUSES_BY_ACCOUNT_TYPE.lead,
  ...STATUSES_BY_ACCOUNT_TYPE.customer,
] as const;
export const ACTIVITY_KINDS = ['call', 'text', 'email', 'meeting', 'visit', 'note'] as const;
export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;

const MAX_BODY_LENGTH = 5000;
const INVALID_AREA_MESSAGE = 'Enter the lot size as a number';

/** The fields that a change may write, for each writable entity. */
export const fieldSchemas = {
  account: z.object({
    name: createRequiredTextSchema('Name', 120, 'An account needs a name'),
    type: z.enum(ACCOUNT_TYPES, 'Choose lead or customer'),
    status: z.enum(ACCOUNT_STATUSES, 'Choose a status'),
    source: createOptionalTextSchema('Source'),
    notes: createOptionalTextSchema('Notes', MAX_LONG_TEXT_LENGTH),
    address: optionalAddressSchema,
    ownerId: idSchema,
  }),
  contact: z.object({
    accountId: idSchema,
    firstName: createRequiredTextSchema('First name', MAX_SHORT_TEXT_LENGTH, 'Add a first name'),
    lastName: createOptionalTextSchema('Last name'),
    role: createOptionalTextSchema('Role'),
    phone: createOptionalTextSchema('Phone'),
    mobile: createOptionalTextSchema('Mobile'),
    email: optionalEmailSchema,
    isPrimary: z.boolean('Choose whether this is the primary contact'),
  }),
  jobsite: z.object({
    accountId: idSchema,
    label: createRequiredTextSchema('Label', MAX_SHORT_TEXT_LENGTH, 'Add a label'),
    address: optionalAddressSchema,
    accessNotes: createOptionalTextSchema('Access notes', MAX_LONG_TEXT_LENGTH),
    areaSqm: z
      .number(INVALID_AREA_MESSAGE)
      .min(0, INVALID_AREA_MESSAGE)
      .max(1e12, 'That lot size is too large')
      .nullish(),
  }),
  activity: z.object({
    accountId: idSchema,
    contactId: idSchema.nullish(),
    jobsiteId: idSchema.nullish(),
    kind: z.enum(ACTIVITY_KINDS, 'Choose a kind of activity'),
    occurredAt: timestampSchema,
    body: createTextSchema('Details', MAX_BODY_LENGTH)
      .nullable()
      .transform((text) => text ?? ''),
  }),
  task: z.object({
    accountId: idSchema.nullish(),
    jobsiteId: idSchema.nullish(),
    title: createRequiredTextSchema('Title', 200, 'Add a title'),
    description: createOptionalTextSchema('Description', MAX_LONG_TEXT_LENGTH),
    dueAt: timestampSchema.nullish(),
    priority: z.enum(TASK_PRIORITIES, 'Choose a priority'),
    assigneeId: idSchema,
    status: z.enum(['open', 'done'], 'A task is either open or done'),
  }),
  taskComment: z.object({
    taskId: idSchema,
    body: createRequiredTextSchema('A comment', MAX_SHORT_TEXT_LENGTH, 'Write a comment'),
  }),
  attachment: z.object({
    fileName: createRequiredTextSchema('File name', MAX_SHORT_TEXT_LENGTH, 'Add a file name'),
  }),
};

export type WritableEntity = keyof typeof fieldSchemas;
export type Payload<E extends WritableEntity> = Partial<z.output<(typeof fieldSchemas)[E]>>;
