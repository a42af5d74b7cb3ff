import { errorResponseSchema, idSchema } from '@lotline/core';
import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import { OPERATIONS, type Operation } from './operations';

/** A schema's input side is its wire form. */
function convertSchema(schema: z.core.$ZodType) {
  const jsonSchema = z.toJSONSchema(schema, {
    io: 'input',
    override({ jsonSchema }) {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  return omit(jsonSchema, ['$schema']);
}

function buildContent(schema: z.ZodType, mediaType = 'application/json') {
  return { [mediaType]: { schema: convertSchema(schema) } };
}

const errorContent = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };

function buildResponse(response: z.ZodType | string, status: number) {
  if (typeof response !== 'string')
    return { description: 'Success', content: buildContent(response) };
  return { description: response, content: status >= 400 ? errorContent : undefined };
}

function buildOperation(path: string, { summary, query, body, form, responses }: Operation) {
  const pathParameters = path.includes('{id}')
    ? [{ name: 'id', in: 'path', required: true, schema: convertSchema(idSchema) }]
    : [];
  const queryParameters = Object.entries<z.ZodType>(query?.shape ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: !schema.safeParse(undefined).success,
    schema: convertSchema(schema),
  }));
  const content =
    (body && buildContent(body)) ?? (form && buildContent(form, 'multipart/form-data'));
  return {
    summary,
    security: /^\/(health|auth\/(?!logout))/.test(path) ? [] : [{ session: [] }],
    parameters: [...pathParameters, ...queryParameters],
    requestBody: content && { required: true, content },
    responses: {
      ...mapValues(responses, buildResponse),
      default: { description: 'Any other error', content: errorContent },
    },
  };
}

export function buildOpenApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [route, operation] of Object.entries(OPERATIONS)) {
    const [method = '', path = ''] = route.split(' ');
    (paths[path] ??= {})[method] = buildOperation(path, operation);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Lotline API',
      version: '1.0.0',
      description: 'api.md gives the rules behind these shapes.',
    },
    paths,
    components: {
      schemas: { Error: convertSchema(errorResponseSchema) },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
