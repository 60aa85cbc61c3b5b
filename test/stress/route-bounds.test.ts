import { expect, test } from 'vitest';
import { createTestServer } from '../support/backend';
import { listRouteInputs } from './route-inputs';

const FIXED_LENGTH_FORMATS = ['uuid', 'date'];

function isFinitePattern(pattern) {
  const structure = pattern.replace(/\\.|\[.*?\]/g, '');
  return /^\^.*\$$/.test(structure) && !/[*+]|,}/.test(structure);
}

function hasBound(schema) {
  if (schema.enum || schema.allOf?.some(hasBound)) return true;
  switch (schema.type) {
    case 'string':
      return (
        schema.maxLength !== undefined ||
        FIXED_LENGTH_FORMATS.includes(schema.format) ||
        isFinitePattern(schema.pattern ?? '')
      );
    case 'number':
    case 'integer':
      return schema.minimum !== undefined && schema.maximum !== undefined;
    case 'array':
      return schema.maxItems !== undefined;
    default:
      return true;
  }
}

function listUnboundedInputs(schema, name) {
  const variants = [...(schema.anyOf ?? []), ...(schema.oneOf ?? [])];
  return [
    ...(hasBound(schema) ? [] : [name]),
    ...variants.flatMap((variant) => listUnboundedInputs(variant, name)),
    ...(schema.items ? listUnboundedInputs(schema.items, `${name}[]`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
      listUnboundedInputs(property, `${name} ${key}`),
    ),
  ];
}

test('every string, array and number that a route accepts has a stated bound', async () => {
  const { server } = await createTestServer();

  const routes = await listRouteInputs(server);

  const unboundedInputs = routes.flatMap(({ method, path, schema }) =>
    listUnboundedInputs(schema, `${method} ${path}`),
  );
  expect([...new Set(unboundedInputs)]).toEqual([]);
});
