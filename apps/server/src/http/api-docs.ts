import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorReplySchema } from '@shot-analysis/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './route-types.ts';

/** OpenAPI at /docs/json and its browser at /docs, made from the schemas that check each request. */
export async function addApiDocs(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Shot Analysis API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
      security: [{ accessToken: [] }],
    },
    transform(route) {
      const unnamedReply = route.route.method === 'GET' ? { 200: z.file() } : { 204: z.undefined() };
      const response = { ...(route.schema?.response ?? unnamedReply), default: errorReplySchema };
      const described = jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
      const tags = [route.url.split('/')[1] ?? ''];
      const security = route.route.config?.isPublic ? { security: [] } : {};
      return { ...described, schema: { tags, ...described.schema, ...security } };
    },
  });
  await api.register(swaggerUi, { routePrefix: '/docs', staticCSP: false });
}
