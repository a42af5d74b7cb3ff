import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { getEntityRules } from '../rules/registry';
import { fieldSchemas, type WritableEntity } from '../schemas/fields';
import { idSchema, timestampSchema } from '../schemas/primitives';
import { OPERATIONS, type Change, type Violation } from './types';

export const writableEntitySchema = z.enum(Object.keys(fieldSchemas) as WritableEntity[]);

export const wireChangeSchema = z.object({
  id: idSchema,
  entity: writableEntitySchema,
  entityId: idSchema,
  op: z.enum(OPERATIONS),
  payload: z.looseObject({ updatedAt: timestampSchema.nullish() }).nullish(),
  attempts: z.number().nullish(),
  createdAt: timestampSchema,
  baseSyncedAt: timestampSchema.nullish(),
});

const payloadSchemas = mapValues(fieldSchemas, (schema: z.ZodObject, entity) => {
  const { requiredFields } = getEntityRules(entity);
  // The server assigns a new account's owner, so a create ignores `ownerId`.
  const { ownerId: _ownerId, ...createShape } = mapValues(
    schema.shape,
    (fieldSchema: z.ZodType, field) =>
      requiredFields.includes(String(field)) ? fieldSchema : fieldSchema.optional(),
  );
  return { create: z.object(createShape), update: schema.partial(), delete: z.object({}) };
});

export type ParsedChange =
  { change: Change; violations?: undefined } | { change?: undefined; violations: Violation[] };

export function listViolations(error: z.ZodError): Violation[] {
  return error.issues.map(({ message, path }) => ({ message, field: path[0]?.toString() }));
}

/** Validates an untrusted wire change. Unknown and server-assigned payload fields are dropped. */
export function parseChange(input: unknown): ParsedChange {
  const envelope = wireChangeSchema.safeParse(input);
  if (!envelope.success) {
    const path = envelope.error.issues[0]?.path.join('.') || 'format';
    return { violations: [{ message: `This change could not be read (invalid ${path})` }] };
  }

  const { id, entity, entityId, op, payload: wirePayload, createdAt, baseSyncedAt } = envelope.data;
  const rules = getEntityRules(entity);
  if (!rules.operations.includes(op)) {
    return { violations: [{ message: `This kind of record can’t be ${op}d this way` }] };
  }

  const payload = payloadSchemas[entity][op].safeParse(wirePayload ?? {});
  if (!payload.success) return { violations: listViolations(payload.error) };
  const violation = rules.findPayloadViolation?.(payload.data);
  if (violation) return { violations: [violation] };

  return {
    change: {
      id,
      entity,
      entityId,
      op,
      payload: payload.data,
      createdAt: wirePayload?.updatedAt ?? createdAt,
      baseSyncedAt: baseSyncedAt ?? undefined,
    },
  };
}
