import path from 'node:path';
import { z } from 'zod';

/** An environment variable is missing or malformed, or names something unusable. */
export class SettingsError extends Error {}

export interface Settings {
  databaseUrl: string;
  /** Absolute. Holds media, tiles and packs, and is shared by every machine. */
  dataDirectory: string;
  tokenSecret: string;
  /** The API's origin as phones reach it, without a trailing slash. */
  publicUrl: string;
  /** The address that the API listens on. */
  host: string;
  port: number;
  /** The number of reverse proxies in front of the API, for the client address of rate limits. */
  proxyCount: number;
  /** How long the app honours Pro without reaching the server. */
  offlineEntitlementHours: number;
  operatorEmail: string | null;
  /** Shown on the map when the data is not the registries' own. */
  dataLabel: string | null;
}

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
    { error: ({ input }) => (input === undefined ? 'This variable is required' : undefined) },
  );
  if (!result.success)
    throw new SettingsError(
      `Invalid environment (see .env.example):\n${z.prettifyError(result.error)}`,
    );
  return result.data;
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'It must start with postgresql://'),
  DATA_DIRECTORY: z.string(),
  TOKEN_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  OFFLINE_ENTITLEMENT_HOURS: z.coerce.number().positive().default(72),
  OPERATOR_EMAIL: z.email().optional(),
  DATA_LABEL: z.string().optional(),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    tokenSecret: variables.TOKEN_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    proxyCount: variables.PROXY_COUNT,
    offlineEntitlementHours: variables.OFFLINE_ENTITLEMENT_HOURS,
    operatorEmail: variables.OPERATOR_EMAIL ?? null,
    dataLabel: variables.DATA_LABEL ?? null,
  };
}
