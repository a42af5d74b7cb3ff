import { z } from 'zod';
import { createTextSchema, MAX_SHORT_TEXT_LENGTH } from './primitives';

export const MIN_GEOCODE_QUERY_LENGTH = 3;

function createAddressPartSchema(label: string) {
  return createTextSchema(label, MAX_SHORT_TEXT_LENGTH)
    .nullish()
    .transform((text) => text?.trim() ?? '');
}

function createCoordinateSchema(maxDegrees: number) {
  const message = 'The address has an invalid map position';
  return z
    .number(message)
    .min(-maxDegrees, message)
    .max(maxDegrees, message)
    .nullable()
    .default(null);
}

const addressSchema = z.object(
  {
    line1: createAddressPartSchema('Street'),
    city: createAddressPartSchema('City'),
    region: createAddressPartSchema('State'),
    postcode: createAddressPartSchema('Postcode'),
    country: createAddressPartSchema('Country'),
    lat: createCoordinateSchema(90),
    lon: createCoordinateSchema(180),
  },
  'Enter a valid address',
);

export type Address = z.output<typeof addressSchema>;

function isEmptyAddress(address: Address): boolean {
  return Object.values(address).every((value) => value === '' || value === null);
}

export const optionalAddressSchema = addressSchema
  .transform((address) => (isEmptyAddress(address) ? null : address))
  .nullish();

export const geocodeQuerySchema = z.object({
  q: z.string().max(MAX_SHORT_TEXT_LENGTH).default(''),
});
export const geocodeResponseSchema = z.array(addressSchema);
