import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { OAuth2Client } from 'google-auth-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import { parseEnvironment } from '../settings';
import { createAppStoreEnvironments, createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';
import type { StoreVerifier, StoreVerifiers } from './store-verifier';

/** Takes a path and gives the result of `parse`, so that a wrong file stops the server at startup. */
function createFileSchema<Result>(parse: (bytes: Buffer) => Result): z.ZodType<Result, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parse(readFileSync(filePath));
    } catch (error) {
      context.addIssue({ code: 'custom', message: `Cannot read ${filePath}: ${String(error)}` });
      return z.NEVER;
    }
  });
}

function parsePrivateKey(bytes: Buffer): string {
  return createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseServiceAccount(bytes: Buffer): InstanceType<typeof auth.JWT> {
  const client = new auth.JWT({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  client.fromJSON(JSON.parse(new TextDecoder().decode(bytes)));
  return client;
}

const appStoreSchema = z.object({
  APP_STORE_KEY_FILE: createFileSchema(parsePrivateKey),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int(),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema((bytes) => new X509Certificate(bytes).raw),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_KEY_FILE: createFileSchema(parseServiceAccount),
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
});

function configureAppStore(environment: NodeJS.ProcessEnv): StoreVerifier {
  const variables = parseEnvironment(appStoreSchema, environment);
  return createAppStoreVerifier(
    createAppStoreEnvironments({
      privateKey: variables.APP_STORE_KEY_FILE,
      keyId: variables.APP_STORE_KEY_ID,
      issuerId: variables.APP_STORE_ISSUER_ID,
      bundleId: variables.APP_STORE_BUNDLE_ID,
      appAppleId: variables.APP_STORE_APP_ID,
      rootCertificates: [variables.APP_STORE_ROOT_CERTIFICATE_FILE],
    }),
  );
}

function configureGooglePlay(environment: NodeJS.ProcessEnv): StoreVerifier {
  const variables = parseEnvironment(googlePlaySchema.extend({ PUBLIC_URL: z.url() }), environment);
  return createGooglePlayVerifier({
    publisher: androidpublisher({ version: 'v3', auth: variables.GOOGLE_PLAY_KEY_FILE }),
    idTokenClient: new OAuth2Client(),
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    pushEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
    pushAudience: `${variables.PUBLIC_URL.replace(/\/+$/, '')}/billing/notifications/google-play`,
  });
}

const STORE_SETUPS = [
  { store: 'app-store', schema: appStoreSchema, configure: configureAppStore },
  { store: 'google-play', schema: googlePlaySchema, configure: configureGooglePlay },
] as const;

/** Logs and omits a store that has none of its variables. One that has only some is a `SettingsError`. */
export function createStoreVerifiers(
  environment: NodeJS.ProcessEnv,
  logger: Logger,
): StoreVerifiers {
  const verifiers: StoreVerifiers = {};
  for (const { store, schema, configure } of STORE_SETUPS) {
    const variableNames = Object.keys(schema.shape);
    if (variableNames.some((name) => environment[name])) verifiers[store] = configure(environment);
    else logger.warn({ variableNames }, `${store} has no credentials: its purchases answer 503`);
  }
  return verifiers;
}
