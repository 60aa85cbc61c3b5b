import type { Random } from '../../dev/sample-data/random';
import type { JsonSchema } from './route-inputs';

/** Values that the database holds, by property name, so that requests get past "not found". */
export type KnownValues = Record<string, unknown[]>;

const UNUSUAL_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '😀', '\u202e', 'é', '\u0301', '\r\n'],
  ...["'", '"', '\\', '%', '_', '..', '{}', '(', '&|!:*', '__proto__', 'constructor', 'null'],
  ...['0', '-1', '1e309', 'NaN', '99999999999999999999', '91, 181', '17T 1e9 1e9'],
];
const UNUSUAL_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30', '2028-02-29'];
const UNUSUAL_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308];
const WRONG_TYPES = [null, true, 7, 'text', [], {}, [[[]]]];
const OVERSIZED_LENGTH = 5000;

function createUuid(random: Random): string {
  return `00000000-0000-4000-8000-${String(random.getInteger(0, 1e9)).padStart(12, '0')}`;
}

function createItems(length: number, createItem: () => unknown): unknown[] {
  return Array.from({ length }, createItem);
}

/** Returns a generator of input that follows a schema but for a share of unusual values. */
export function createInputGenerator(
  random: Random,
  knownValues: KnownValues,
  unusualShare: number,
): (schema: JsonSchema) => unknown {
  function createUnusualText({ format, maxLength = OVERSIZED_LENGTH }: JsonSchema): string {
    if (format === 'date') return random.pickItem(UNUSUAL_DATES);
    if (format === 'date-time') return `${random.pickItem(UNUSUAL_DATES)}T23:59:59.999Z`;
    const text = random.pickItem(UNUSUAL_TEXTS);
    return text.padEnd(random.pickItem([0, 0, 0, maxLength, maxLength + 1]), text);
  }

  function createUnusualValue(schema: JsonSchema, name: string): unknown {
    const { type, minimum = 0, maximum = 0, maxItems = 0, items = {} } = schema;
    if (random.getBoolean(0.1)) return random.pickItem(WRONG_TYPES);
    if (type === 'number' || type === 'integer')
      return random.pickItem([minimum, maximum, maximum + 1, random.pickItem(UNUSUAL_NUMBERS)]);
    if (type !== 'array') return createUnusualText(schema);
    if (random.getBoolean(0.2)) return createItems(OVERSIZED_LENGTH, () => 0);
    const length = random.pickItem([0, 1, 3, maxItems, maxItems + 1]);
    return createItems(length, () => createValue(items, name));
  }

  function createUsualValue(schema: JsonSchema, name: string): unknown {
    const { type, format, minimum = 0, maximum = 1, minItems = 0, maxItems = 0 } = schema;
    if (type === 'boolean') return random.getBoolean(0.5);
    if (type === 'number') return random.getNumber(minimum, maximum);
    if (type === 'integer') return Math.min(maximum, minimum + random.getInteger(0, 20));
    if (type === 'array') {
      const length = Math.min(maxItems, minItems + random.getInteger(0, 3));
      return createItems(length, () => createValue(schema.items ?? {}, name));
    }
    if (format === 'uuid') return createUuid(random);
    if (format === 'date') return '2027-01-11';
    return format === 'date-time' ? '2027-01-10T12:00:00.000Z' : 'Sample';
  }

  function createObject({ properties = {}, required = [] }: JsonSchema): object {
    const entries = Object.entries(properties)
      .filter(([name]) => required.includes(name) || random.getBoolean(0.6))
      .map(([name, property]) => [name, createValue(property, name)]);
    return Object.fromEntries(entries);
  }

  function createValue(schema: JsonSchema, name: string): unknown {
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) return createValue(random.pickItem(variants), name);
    if (schema.properties) return createObject(schema);
    if (random.getBoolean(unusualShare)) return createUnusualValue(schema, name);
    const candidates = knownValues[name] ?? schema.enum;
    return candidates ? random.pickItem(candidates) : createUsualValue(schema, name);
  }

  return (schema) => createValue(schema, '');
}

/** Returns a body that follows no schema, under a content type that may not describe it. */
export function createGarbageBody(random: Random): { contentType: string; body: Buffer | string } {
  const bytes = Array.from({ length: random.getInteger(1, 200) }, () => random.getInteger(0, 255));
  return {
    contentType: random.pickItem([
      'application/json',
      'application/json',
      'image/jpeg',
      'text/plain',
      ';',
    ]),
    body: random.pickItem([
      Buffer.from(bytes),
      Buffer.from([0xff, 0xd8, 0xff, ...bytes]),
      JSON.stringify(random.pickItem(WRONG_TYPES)),
      '['.repeat(OVERSIZED_LENGTH) + ']'.repeat(OVERSIZED_LENGTH),
      '{"__proto__":{}}',
      '',
    ]),
  };
}
