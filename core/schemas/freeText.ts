import { z } from 'zod';
import { REFERENCED_ENTITIES } from '../entities';
import { isTimestampField } from '../wire/encoding';
import { fieldSchemas, type WritableEntity } from './fields';

/** Whether users type the field's value, as opposed to selecting it. */
export function isFreeTextField(entity: WritableEntity, field: string): boolean {
  const shape: Record<string, unknown> = fieldSchemas[entity].shape;
  const schema = shape[field];
  const isChoice = schema instanceof z.ZodEnum || schema instanceof z.ZodBoolean;
  return (
    schema !== undefined && !isChoice && !(field in REFERENCED_ENTITIES) && !isTimestampField(field)
  );
}
