import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { anyone } from '../auth/access';
import type { Api } from './api';

/** Describes the routes registered after it, each with who may call it under `x-access`. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tenon', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access;
      return {
        url,
        schema: { ...schema, 'x-access': access, security: access === 'anyone' ? [] : [{ bearer: [] }] },
      };
    },
  });
  api.get('/openapi.json', { config: anyone, schema: { summary: 'This description' } }, () => api.swagger());
}
