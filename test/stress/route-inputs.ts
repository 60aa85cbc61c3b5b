import type { ApiServer } from '@mining-claims/server/http/api-server';

/** The part of OpenAPI 3.0's JSON Schema that zod emits. */
export interface JsonSchema {
  type?: string;
  enum?: unknown[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
}

export interface RouteInput {
  method: string;
  /** With parameters written as `{name}`. */
  path: string;
  /** An object with the properties `path`, `query` and, when the route declares one, `body`. */
  schema: JsonSchema;
}

interface Parameter {
  in: 'path' | 'query';
  name: string;
  required: boolean;
  schema: JsonSchema;
}

interface Operation {
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

function describeParameters({ parameters = [] }: Operation, location: Parameter['in']): JsonSchema {
  const selection = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selection.map(({ name, schema }) => [name, schema])),
    required: selection.filter(({ required }) => required).map(({ name }) => name),
  };
}

function describeInput(operation: Operation): JsonSchema {
  const body = operation.requestBody?.content['application/json']?.schema;
  const properties = {
    path: describeParameters(operation, 'path'),
    query: describeParameters(operation, 'query'),
    ...(body && { body }),
  };
  return { type: 'object', properties, required: Object.keys(properties) };
}

/** Returns every route of `server`, from its OpenAPI description. */
export async function listRouteInputs(server: ApiServer): Promise<RouteInput[]> {
  const response = await server.inject('/openapi.json');
  const { paths } = response.json<{ paths: Record<string, Record<string, Operation>> }>();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      schema: describeInput(operation),
    })),
  );
}
