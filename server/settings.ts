import { z } from 'zod';
import { getRootCause } from './http/logger';

const databaseUrlMessage =
  'must be a PostgreSQL address, such as postgres://user:password@host/lotline';
const smtpUrlMessage = 'must be a mail server address, such as smtp://127.0.0.1:2525';
const mailFromMessage = 'must be a sender, such as "Lotline <crm@example.com>"';
const storageDirectoryMessage = 'must be the directory for attachments';
const portMessage = 'must be an integer from 0 to 65535';
const proxyCountMessage = 'must be the number of proxies in front of the server';

export const settingsSchema = z.object({
  DATABASE_URL: z.string(databaseUrlMessage).regex(/^postgres(ql)?:\/\//, databaseUrlMessage),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: smtpUrlMessage }),
  MAIL_FROM: z.string(mailFromMessage).regex(/^.*[^\s<]@[^\s>].*$/, mailFromMessage),
  STORAGE_DIR: z.string(storageDirectoryMessage),
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65_535, portMessage)
    .default(3000),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
    .default('127.0.0.1'),
  TRUSTED_PROXY_COUNT: z.coerce
    .number(proxyCountMessage)
    .int(proxyCountMessage)
    .min(0, proxyCountMessage)
    .default(0),
  CORS_ORIGINS: z
    .string()
    .transform((text) => text.split(',').map((origin) => origin.trim()))
    .pipe(z.array(z.url('must be a comma-separated list of origins')))
    .default([]),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names the first invalid variable. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${String(issue?.path[0])} ${issue?.message}`);
}

/** Rethrows a failure of `operation` as an error that names the input it depends on. */
export async function attributeFailure<T>(inputName: string, operation: Promise<T>): Promise<T> {
  try {
    return await operation;
  } catch (cause) {
    throw new Error(`${inputName} is not usable: ${getRootCause(cause).message}`, { cause });
  }
}
