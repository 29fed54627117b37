import type { Access, Endpoint } from '@cafe/contract/endpoint';
import { id } from '@cafe/contract/fields';
import { REFUSALS } from '@cafe/contract/refusals';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusal = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(REFUSALS)),
      message: z.string(),
      problems: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
      totalCents: z.int().optional(),
      estimateMinutes: z.int().optional(),
    }),
  })
  .meta({ id: 'Refusal' });

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  anyone: [],
  guest_or_account: [{}, { session: [] }],
  account: [{ session: [] }],
  order: [{ session: [] }, { orderToken: [] }],
  staff: [{ session: [] }],
  admin: [{ session: [] }],
};

/** Fastify validates with this, and the OpenAPI document is made from it. */
export function describeEndpoint(url: string, endpoint: Endpoint): FastifySchema {
  const { summary, access, query, body, upload, response } = endpoint;
  const params = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  return {
    summary,
    description: upload ? 'Send the file as the body, as `application/octet-stream`.' : undefined,
    tags: [access],
    security: SECURITY[access],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      200:
        'contentType' in response
          ? { content: { [response.contentType]: { schema: z.string() } } }
          : response,
      '4xx': refusal,
    },
  };
}

export async function registerOpenApi(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    hideUntagged: true,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Hospital Cafe API',
        version: '1',
        description: 'Amounts are Australian cents, GST included.',
      },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          orderToken: { type: 'apiKey', in: 'header', name: 'X-Order-Token' },
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  http.get('/api/openapi.json', async () => http.swagger());
}
