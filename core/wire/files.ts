import { z } from 'zod';
import { fieldSchemas } from '../schemas/fields';
import { idSchema } from '../schemas/primitives';

const optionalFormIdSchema = z
  .union([idSchema, z.literal('').transform(() => undefined)])
  .optional();

/** The text fields of `POST /attachments`. */
export const uploadFieldsSchema = z.object({
  id: optionalFormIdSchema,
  accountId: idSchema,
  jobsiteId: optionalFormIdSchema,
  fileName: fieldSchemas.attachment.shape.fileName.describe('Defaults to the name of `file`.'),
});

export type UploadFields = z.output<typeof uploadFieldsSchema>;

/** The last path segment of an attachment's download. */
export type FileVariant = 'file' | 'thumbnail';
