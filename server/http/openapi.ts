import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { apiErrorSchema } from '@petrol/contract';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../package.json';
import type { Api } from './api';

const schemaRegistry = z.registry<{ id: string }>().add(apiErrorSchema, { id: 'Error' });
const toJsonSchemas = createJsonSchemaTransform({ schemaRegistry });

/** A route with no schema for its body or reply moves a file or a page. */
const describeRoute: SwaggerTransform = ({ schema, url, route, ...document }) => {
  const access = route.config?.access ?? 'guest';
  const success = (schema?.response as object | undefined) ?? { 200: z.undefined() };
  const completed = {
    tags: [url.split('/')[1] ?? ''],
    security: access === 'guest' ? [] : [{ [access]: [] }],
    ...(schema?.consumes && { body: z.string() }),
    ...schema,
    response: { ...success, default: apiErrorSchema },
  };
  return toJsonSchemas({ schema: completed, url, route, ...document });
};

/** Serves an OpenAPI document made from the schemas of every route that is added afterwards. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    transform: describeRoute,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Petrol Station Payment', version },
      components: {
        securitySchemes: {
          driver: { type: 'http', scheme: 'bearer', description: 'The token from signing up or in' },
          operator: { type: 'http', scheme: 'bearer', description: 'The OPERATOR_TOKEN setting' },
          station: { type: 'http', scheme: 'basic', description: 'accessKey:secret' },
        },
      },
    },
  });
  api.get('/openapi.json', { config: { access: 'guest' }, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
