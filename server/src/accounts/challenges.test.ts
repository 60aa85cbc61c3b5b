import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import { createServer } from '../create-server';

const EMAIL = 'prospector@example.com';
const PASSWORD = 'quartz vein 42';

function requestCode(server, purpose, credentials = {}, remoteAddress = '127.0.0.1') {
  const payload = { email: EMAIL, password: PASSWORD, ...credentials };
  return server.inject({ method: 'POST', url: `/auth/${purpose}`, payload, remoteAddress });
}

function confirmCode(server, payload) {
  return server.inject({ method: 'POST', url: '/auth/confirm', payload });
}

async function startChallenge({ backend, server }, purpose, credentials = {}) {
  const { challengeId } = (await requestCode(server, purpose, credentials)).json();
  return { challengeId, code: backend.sentMail.at(-1).text.match(/\d{6}/)?.[0] };
}

function withWrongCode(challenge) {
  return { ...challenge, code: challenge.code === '000000' ? '000001' : '000000' };
}

async function createServerWithAccount() {
  const api = await createTestServer();
  return { ...api, ...(await createTestUser(api.backend, { email: EMAIL, password: PASSWORD })) };
}

async function createSecondServer(backend) {
  const server = await createServer(backend);
  onTestFinished(() => server.close());
  return server;
}

describe('sign-up', () => {
  test('stores an Argon2id hash once the code is confirmed', async () => {
    const api = await createTestServer();

    await confirmCode(api.server, await startChallenge(api, 'sign-up'));

    expect(await api.backend.database.selectFrom('users').selectAll().execute()).toMatchObject([
      { email: EMAIL, passwordHash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
  });

  test('sends no code to an address that has an account', async () => {
    const api = await createServerWithAccount();

    await requestCode(api.server, 'sign-up', { password: 'another password' });

    expect(api.backend.sentMail).toMatchObject([{ text: expect.not.stringMatching(/\d{6}/) }]);
  });

  test('refuses an address that holds a second mail header', async () => {
    const { server } = await createTestServer();

    const response = await requestCode(server, 'sign-up', {
      email: `${EMAIL}\nBcc: a@example.com`,
    });

    expect(response.statusCode).toBe(400);
  });
});

describe('sign-in', () => {
  test('accepts an address, password and code in another spelling', async () => {
    const api = await createTestServer();
    await confirmCode(api.server, await startChallenge(api, 'sign-up', { password: 'dorée 1898' }));

    const { challengeId, code } = await startChallenge(api, 'sign-in', {
      email: ' Prospector@Example.COM ',
      password: 'dorée 1898'.normalize('NFD'),
    });
    const spacedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
    const response = await confirmCode(api.server, { challengeId, code: spacedCode });

    expect(response.json().user.email).toBe(EMAIL);
  });

  test('answers a wrong password as it does an unknown address', async () => {
    const { server } = await createServerWithAccount();

    const wrongPassword = await requestCode(server, 'sign-in', { password: 'wrong' });
    const unknownAddress = await requestCode(server, 'sign-in', { email: 'other@example.com' });

    expect([wrongPassword.statusCode, wrongPassword.body]).toEqual([401, unknownAddress.body]);
  });

  test('limits password attempts across two API processes', async () => {
    const { backend, server } = await createServerWithAccount();
    const servers = [server, await createSecondServer(backend)];
    for (let index = 0; index < 10; index++)
      await requestCode(servers[index % 2], 'sign-in', { password: 'wrong' });

    expect((await requestCode(server, 'sign-in')).statusCode).toBe(429);
  });

  test('does not let one client lock the owner out', async () => {
    const { server } = await createServerWithAccount();
    for (let index = 0; index < 70; index++)
      await requestCode(server, 'sign-in', { password: 'wrong' }, '192.0.2.1');

    expect((await requestCode(server, 'sign-in')).statusCode).toBe(200);
  });

  test('sends at most five codes in 15 minutes', async () => {
    const { backend, server } = await createServerWithAccount();
    for (let index = 0; index < 6; index++) await requestCode(server, 'sign-in');
    expect(backend.sentMail).toHaveLength(5);

    backend.clock.setNow('2027-01-10T17:15:00Z');

    expect((await requestCode(server, 'sign-in')).statusCode).toBe(200);
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const api = await createServerWithAccount();
    const credentials = { password: 'a new password' };

    await confirmCode(api.server, await startChallenge(api, 'password-reset', credentials));

    expect((await requestCode(api.server, 'sign-in')).statusCode).toBe(401);
    expect((await requestCode(api.server, 'sign-in', credentials)).statusCode).toBe(200);
  });

  test('revokes the tokens and codes of other phones', async () => {
    const api = await createServerWithAccount();
    const signIn = await startChallenge(api, 'sign-in');

    await confirmCode(api.server, await startChallenge(api, 'password-reset'));

    const responses = await Promise.all([
      api.server.inject({ url: '/account', headers: api.headers }),
      api.server.inject({ method: 'POST', url: '/auth/refresh', payload: api.session }),
      confirmCode(api.server, signIn),
    ]);
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 401, 400]);
  });
});

describe.each(['sign-up', 'password-reset'])('%s does not reveal an account', (purpose) => {
  const EMAILS = [EMAIL, 'other@example.com'];

  test('by its responses', async () => {
    const api = await createServerWithAccount();

    for (const email of EMAILS) {
      const challenge = await startChallenge(api, purpose, { email });
      const response = await confirmCode(api.server, withWrongCode(challenge));
      expect(response.json().code).toBe('invalid_code');
    }
  });

  test('when SMTP fails', async () => {
    const { backend, server } = await createServerWithAccount();
    backend.mailer.sendMail = () => Promise.reject(new Error('connect ECONNREFUSED'));

    for (const email of EMAILS)
      expect((await requestCode(server, purpose, { email })).json().code).toBe('mail_unavailable');
  });
});

describe('code', () => {
  test('works once, even when it is sent twice at the same time', async () => {
    const api = await createServerWithAccount();
    const challenge = await startChallenge(api, 'sign-in');

    const responses = await Promise.all([1, 2].map(() => confirmCode(api.server, challenge)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
  });

  test.each([
    ['2027-01-10T17:09:59Z', 200],
    ['2027-01-10T17:10:00Z', 400],
  ])('sent at 17:00 and confirmed at %s answers %i', async (instant, expectedStatus) => {
    const api = await createTestServer();
    const challenge = await startChallenge(api, 'sign-up');

    api.backend.clock.setNow(instant);

    expect((await confirmCode(api.server, challenge)).statusCode).toBe(expectedStatus);
  });

  test('is refused after five wrong attempts across two API processes', async () => {
    const api = await createTestServer();
    const servers = [api.server, await createSecondServer(api.backend)];
    const challenge = await startChallenge(api, 'sign-up');

    await Promise.all(
      [0, 1, 0, 1, 0].map((index) => confirmCode(servers[index], withWrongCode(challenge))),
    );

    expect((await confirmCode(api.server, challenge)).json().code).toBe('code_expired');
  });
});
