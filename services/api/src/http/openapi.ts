import { API_PREFIX, refusalSchema, type Endpoint } from '@hiring/shared/api';
import { rolesThatCan } from '@hiring/shared/access';
import type { INestApplication } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { z } from 'zod';
import { endpointOf, isIdParam } from './route';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output'): JsonSchema =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const json = (schema: object): object => ({ 'application/json': { schema } });

function parameters({ path, query }: Endpoint): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name = '']) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: isIdParam(name) ? 'uuid' : undefined },
  }));
  const inQuery = Object.entries(query?.shape ?? {}).map(([name, schema]: [string, z.ZodType]) => ({
    name,
    in: 'query',
    required: !schema.safeParse(undefined).success,
    explode: false,
    schema: jsonSchema(schema, 'output'),
  }));
  return [...inPath, ...inQuery];
}

function requestBody({ body, upload }: Endpoint): object | undefined {
  const schema = body && jsonSchema(body, 'input');
  if (!upload) return schema && { content: json(schema) };
  const properties = { ...schema?.properties, file: { type: 'string', format: 'binary' } };
  const required = [...(schema?.required ?? []), 'file'];
  return { content: { 'multipart/form-data': { schema: { type: 'object', properties, required } } } };
}

function operation(endpoint: Endpoint): object {
  return {
    tags: [endpoint.path.split('/')[1]],
    summary: endpoint.summary,
    description: endpoint.needs && `Roles: ${rolesThatCan(endpoint.needs).join(', ')}.`,
    security: endpoint.public ? [] : [{ session: [] }],
    parameters: parameters(endpoint),
    requestBody: requestBody(endpoint),
    responses: {
      [endpoint.status ?? 200]: {
        description: 'Done',
        content: endpoint.reply && json(jsonSchema(endpoint.reply, 'output')),
      },
      default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Refusal' }) },
    },
  };
}

function servedEndpoints(app: INestApplication): Endpoint[] {
  return app
    .get(DiscoveryService)
    .getControllers()
    .flatMap(({ instance }) => {
      const methods = Object.getPrototypeOf(instance) as Record<string, object>;
      return new MetadataScanner()
        .getAllMethodNames(methods)
        .flatMap((name) => endpointOf(methods[name] ?? {}) ?? []);
    });
}

function describe(app: INestApplication): OpenAPIObject {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of servedEndpoints(app)) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      operation(endpoint);
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Hiring', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      schemas: { Refusal: jsonSchema(refusalSchema, 'output') as object },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}

/** The reference at /api/docs, and its document at /api/docs-json, built on first use from the routes themselves. */
export function serveApiReference(app: INestApplication): void {
  SwaggerModule.setup('api/docs', app, () => describe(app), {
    customSiteTitle: 'Hiring API',
    swaggerOptions: { validatorUrl: null },
  });
}
