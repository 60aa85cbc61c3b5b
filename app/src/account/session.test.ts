import { ApiError } from '@mining-claims/core/api/api-error';
import { createStore } from 'jotai';
import { createKeyValueStorage } from '../../../dev/stand-ins/key-value-storage';
import { apiAtom } from '../api/use-api';
import { servicesAtom } from '../state/services';
import {
  clearSession,
  createAuthenticator,
  loadSession,
  sessionAtom,
  startSession,
} from './session';

function buildSession(name, userId = 'first-user') {
  return { accessToken: `${name}-access`, refreshToken: `${name}-refresh`, user: { id: userId } };
}

async function createSignedInStore() {
  const store = createStore();
  const secureStorage = createKeyValueStorage();
  const request = jest.fn(async () => buildSession('rotated'));
  store.set(servicesAtom, { secureStorage, clock: { getNow: () => new Date('2027-01-10') } });
  store.set(apiAtom, { request });
  await startSession(store, buildSession('initial'));
  return { store, secureStorage, request, authenticator: createAuthenticator(store) };
}

test('shares one refresh between the requests that were refused with the same token', async () => {
  const { authenticator, request } = await createSignedInStore();

  const tokens = await Promise.all(
    [1, 2].map(() => authenticator.refreshAccessToken('initial-access')),
  );
  const lateToken = await authenticator.refreshAccessToken('initial-access');

  expect([...tokens, lateToken]).toEqual(['rotated-access', 'rotated-access', 'rotated-access']);
  expect(request).toHaveBeenCalledTimes(1);
});

test('keeps the session when the refresh meets a server error', async () => {
  const { authenticator, request } = await createSignedInStore();
  request.mockRejectedValueOnce(new ApiError(503, 'http_error', 'Unavailable'));

  await expect(authenticator.refreshAccessToken('initial-access')).rejects.toThrow('Unavailable');

  expect(await authenticator.refreshAccessToken('initial-access')).toBe('rotated-access');
});

test('does not repeat a request of one user with the token of the next', async () => {
  const { store, authenticator } = await createSignedInStore();

  const refresh = authenticator.refreshAccessToken('initial-access');
  await startSession(store, buildSession('other', 'second-user'));

  expect(await refresh).toBeNull();
  expect(await authenticator.refreshAccessToken('initial-access')).toBeNull();
});

test('stays signed out when a refresh completes after the sign-out', async () => {
  const { store, secureStorage, authenticator } = await createSignedInStore();

  await Promise.all([authenticator.refreshAccessToken('initial-access'), clearSession(store)]);

  expect(await secureStorage.read('session')).toBeNull();
});

test('starts signed out when the stored value is not a session', async () => {
  const { store, secureStorage } = await createSignedInStore();
  await secureStorage.write('session', '{"accessToken":1}');

  await loadSession(store);

  expect(store.get(sessionAtom)).toBeNull();
});

test('starts signed out when the stored value cannot be decrypted', async () => {
  const { store, secureStorage } = await createSignedInStore();
  secureStorage.read = () => Promise.reject(new Error('Could not decrypt the value'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await loadSession(store);

  expect(store.get(sessionAtom)).toBeNull();
});
