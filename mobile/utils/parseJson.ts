import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Returns undefined if `text` is absent, is not JSON, or does not match `schema`. */
export function parseJson<T>(schema: z.ZodType<T>, text: string | null | undefined): T | undefined {
  const [, value] = attempt((): unknown => JSON.parse(text ?? 'null'));
  return schema.safeParse(value).data;
}
