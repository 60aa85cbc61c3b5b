import { readFileSync } from 'node:fs';
import type { PushPlatform } from '@mining-claims/core/alerts/push';
import { ApnsClient, Host } from 'apns2';
import { JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import { parseEnvironment, SettingsError } from '../settings';
import { createApnsTransport } from './delivery/apns-transport';
import { createFcmTransport } from './delivery/fcm-transport';
import type { PushSender, PushTransport } from './push-sender';

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const apnsEnvironmentSchema = z.object({
  APNS_KEY_FILE: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
  APNS_ENVIRONMENT: z.enum(['production', 'development']).default('production'),
});

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

function configureApns(environment: NodeJS.ProcessEnv): PushTransport | null {
  if (!environment.APNS_KEY_FILE) return null;
  const variables = parseEnvironment(apnsEnvironmentSchema, environment);
  let signingKey: Buffer;
  try {
    signingKey = readFileSync(variables.APNS_KEY_FILE);
  } catch (cause) {
    throw new SettingsError(`APNS_KEY_FILE cannot be read, received ${variables.APNS_KEY_FILE}`, {
      cause,
    });
  }
  const client = new ApnsClient({
    signingKey,
    keyId: variables.APNS_KEY_ID,
    team: variables.APNS_TEAM_ID,
    defaultTopic: variables.APNS_BUNDLE_ID,
    host: Host[variables.APNS_ENVIRONMENT],
  });
  return createApnsTransport(client, { getNow: () => new Date() });
}

function configureFcm({ FCM_SERVICE_ACCOUNT_FILE: file }: NodeJS.ProcessEnv): PushTransport | null {
  if (!file) return null;
  let account: z.infer<typeof serviceAccountSchema>;
  try {
    account = serviceAccountSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    throw new SettingsError(
      `FCM_SERVICE_ACCOUNT_FILE must name a service account's JSON key, received ${file}`,
      { cause },
    );
  }
  return createFcmTransport(
    new JWT({ email: account.client_email, key: account.private_key, scopes: FCM_SCOPE }),
    `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
  );
}

export function createPushSender(environment: NodeJS.ProcessEnv, logger: Logger): PushSender {
  const transports: Record<PushPlatform, PushTransport | null> = {
    ios: configureApns(environment),
    android: configureFcm(environment),
  };
  if (!transports.ios) logger.warn('APNS_KEY_FILE is not set: iPhones get no pushes');
  if (!transports.android)
    logger.warn('FCM_SERVICE_ACCOUNT_FILE is not set: Android phones get no pushes');

  return {
    isConfigured: (platform) => transports[platform] !== null,
    async sendPush({ platform, token }, message) {
      const transport = transports[platform];
      if (!transport) throw new Error(`No push credentials are set for platform ${platform}`);
      return transport(token, message);
    },
  };
}
