import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { ApnsClient } from 'apns2';
import { OAuth2Client } from 'google-auth-library';
import { jwtVerify } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeClock } from '../../../../dev/stand-ins/fake-clock';
import { createTestBackend, createTestUser } from '../../../../test/support/backend';
import { createServer as createApiServer } from '../../create-server';
import { createPushSender } from '../create-push-sender';
import { createApnsTransport } from './apns-transport';
import { createFcmTransport } from './fcm-transport';

const TOKEN = 'ab'.repeat(32);
const MESSAGE = {
  title: '1 cell lapsed in Rivière "A"',
  body: '21.4 ha.',
  collapseId: 'alert-7',
  data: { userId: randomUUID(), target: { type: 'watches' } },
};

/** Starts a loopback server that records each request and gives one reply. */
async function startPushService(status, replyBody?) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(replyBody && JSON.stringify(replyBody));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { requests, origin: `http://127.0.0.1:${server.address().port}` };
}

describe('APNs', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function startApns(status, replyBody?) {
    const { requests, origin } = await startPushService(status, replyBody);
    const apns = new ApnsClient({
      host: '127.0.0.1',
      team: 'TEAM',
      keyId: 'KEY',
      defaultTopic: 'com.example.claims',
      signingKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    });
    // apns2 always connects to port 443, so its connection pool is replaced.
    apns.client = new apns.client.constructor(origin);
    onTestFinished(() => apns.destroy());
    const transport = createApnsTransport(apns, createFakeClock('2027-01-10T00:00:00Z'));
    return { requests, sendPush: () => transport(TOKEN, MESSAGE) };
  }

  test('gets an alert with a collapse ID, and the data under the key that Expo reads', async () => {
    const { requests, sendPush } = await startApns(200);

    expect(await sendPush()).toBe('sent');

    expect(requests).toMatchObject([
      {
        url: `/3/device/${TOKEN}`,
        headers: {
          'apns-topic': 'com.example.claims',
          'apns-push-type': 'alert',
          'apns-collapse-id': 'alert-7',
          'apns-expiration': String(Date.parse('2027-02-07') / 1000),
        },
        body: { aps: { alert: { title: MESSAGE.title, body: '21.4 ha.' } }, body: MESSAGE.data },
      },
    ]);
  });

  test('gets a provider token signed with the team’s key', async () => {
    const { requests, sendPush } = await startApns(200);

    await sendPush();

    const token = requests[0].headers.authorization.replace('bearer ', '');
    expect(await jwtVerify(token, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM' },
    });
  });

  test.each([
    [410, 'Unregistered'],
    [400, 'BadDeviceToken'],
  ])('%i %s unregisters the token', async (status, reason) => {
    expect(await (await startApns(status, { reason })).sendPush()).toBe('unregistered');
  });

  test.each([
    [403, 'InvalidProviderToken'],
    [503, 'ServiceUnavailable'],
  ])('%i %s is left for a retry', async (status, reason) => {
    await expect((await startApns(status, { reason })).sendPush()).rejects.toThrow(reason);
  });
});

describe('FCM', () => {
  async function startFcm(status, replyBody) {
    const { requests, origin } = await startPushService(status, replyBody);
    const authClient = new OAuth2Client();
    authClient.setCredentials({ access_token: 'access-token' });
    const transport = createFcmTransport(authClient, `${origin}/v1/projects/sample/messages:send`);
    return { requests, sendPush: () => transport(TOKEN, MESSAGE) };
  }

  function buildError(code, errorCode) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return { error: { code, message: errorCode, details } };
  }

  test('gets a data message with the keys that Expo displays', async () => {
    const { requests, sendPush } = await startFcm(200, { name: 'projects/sample/messages/1' });

    expect(await sendPush()).toBe('sent');

    expect(requests[0].headers.authorization).toBe('Bearer access-token');
    expect(requests[0].body.message).toEqual({
      token: TOKEN,
      android: { priority: 'HIGH', ttl: '2419200s' },
      data: {
        title: MESSAGE.title,
        message: '21.4 ha.',
        body: JSON.stringify(MESSAGE.data),
        channelId: `alerts-${MESSAGE.data.userId}`,
        tag: 'alert-7',
      },
    });
  });

  test('UNREGISTERED unregisters the token', async () => {
    const { sendPush } = await startFcm(404, buildError(404, 'UNREGISTERED'));

    expect(await sendPush()).toBe('unregistered');
  });

  test.each([
    [503, buildError(503, 'UNAVAILABLE')],
    [404, { error: { code: 404, message: 'The project was not found' } }],
  ])('%i without UNREGISTERED is left for a retry', async (status, replyBody) => {
    await expect((await startFcm(status, replyBody)).sendPush()).rejects.toThrow(`${status}`);
  });
});

describe('without credentials', () => {
  test('each push service is reported at startup', () => {
    const logger = { warn: vi.fn() };

    createPushSender({}, logger);

    expect(logger.warn.mock.calls).toEqual([
      ['APNS_KEY_FILE is not set: iPhones get no pushes'],
      ['FCM_SERVICE_ACCOUNT_FILE is not set: Android phones get no pushes'],
    ]);
  });

  test('a registration answers 503', async () => {
    const backend = await createTestBackend();
    const pushSender = createPushSender({}, backend.logger);
    const server = await createApiServer({ ...backend, pushSender });
    onTestFinished(() => server.close());

    const response = await server.inject({
      method: 'PUT',
      url: `/push-registrations/${randomUUID()}`,
      headers: (await createTestUser(backend)).headers,
      body: { platform: 'ios', token: TOKEN },
    });

    expect([response.statusCode, response.json().code]).toEqual([503, 'push_unavailable']);
  });
});

test.each(['APNS_KEY_FILE', 'FCM_SERVICE_ACCOUNT_FILE'])('an unreadable %s is named', (name) => {
  const environment = {
    APNS_KEY_ID: 'K',
    APNS_TEAM_ID: 'T',
    APNS_BUNDLE_ID: 'B',
    [name]: 'absent',
  };

  expect(() => createPushSender(environment, { warn() {} })).toThrow(name);
});
