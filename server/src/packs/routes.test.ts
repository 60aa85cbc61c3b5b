import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startFakeRegistries } from '../../../dev/registries/fake-registries';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import { insertClaims, insertFeatures } from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import { buildPacks } from './build-packs';

describe('pack routes', () => {
  async function createServerWithPack({ isPro = true } = {}) {
    const { backend, server } = await createTestServer();
    await insertClaims(backend, [buildClaim()]);
    await buildPacks(backend, 'ON');
    const { headers } = await createTestUser(backend, { isPro });
    const file = (await server.inject('/provinces/ON/pack')).json().files.tenure;
    return { server, headers, file, url: `/provinces/ON/pack/files/${file.id}` };
  }

  test('the manifest has no files before the first build', async () => {
    const { server } = await createTestServer();

    const response = await server.inject('/provinces/ON/pack');

    expect(response.json()).toEqual({ formatVersion: 1, files: null });
  });

  test('a file inflates to the MD5 of the manifest', async () => {
    const { server, headers, file, url } = await createServerWithPack();

    const { rawPayload } = await server.inject({ url, headers });

    expect(createHash('md5').update(gunzipSync(rawPayload)).digest('hex')).toBe(file.md5);
  });

  test('a range request gets that range', async () => {
    const { server, headers, url } = await createServerWithPack();
    const { rawPayload } = await server.inject({ url, headers });

    const response = await server.inject({ url, headers: { ...headers, range: 'bytes=100-199' } });

    expect(response.statusCode).toBe(206);
    expect(response.rawPayload).toEqual(rawPayload.subarray(100, 200));
  });

  test('a file needs Pro', async () => {
    const { server, headers, url } = await createServerWithPack({ isPro: false });

    expect((await server.inject({ url, headers })).statusCode).toBe(403);
  });

  test('an unknown file is pack_file_not_found', async () => {
    const { server, headers } = await createServerWithPack();

    const response = await server.inject({ url: '/provinces/ON/pack/files/000000000000', headers });

    expect(response.json().code).toBe('pack_file_not_found');
  });
});

describe('the LiDAR estimate', () => {
  async function requestEstimate(bounds, coverageBounds = null) {
    const { backend, server } = await createTestServer();
    const registries = await startFakeRegistries();
    onTestFinished(() => registries.close());
    Object.assign(backend.sourceAccess, registries.sourceAccess);
    if (coverageBounds) {
      const geometry = toBoundsPolygon(coverageBounds);
      await insertFeatures(backend, [buildFeature({ layerId: 'lidar-coverage', geometry })]);
    }
    const { headers } = await createTestUser(backend, { isPro: true });
    const url = '/provinces/ON/lidar-estimate';
    return (await server.inject({ method: 'POST', url, headers, body: { bounds } })).json();
  }

  test('gives the share of the area that has been flown', async () => {
    const estimate = await requestEstimate([-81.4, 48.5, -81.3, 48.6], [-82, 48, -81.375, 49]);

    expect(estimate.coverageFraction).toBeCloseTo(0.25);
  });

  test('gives a size and an unknown coverage without outlines', async () => {
    const estimate = await requestEstimate([-81.4, 48.5, -81.3, 48.6]);

    expect(estimate.coverageFraction).toBeNull();
    expect(estimate.byteCount).toBeGreaterThan(100_000);
  });

  test.each([
    [[-81.6, 48.5, -81.3, 48.7], 'lidar_area_too_large'],
    [[-90, 48.5, -80, 48.5001], 'lidar_area_too_large'],
    [[-120.1, 50, -120, 50.1], 'lidar_area_outside_province'],
  ])('refuses %j with %s', async (bounds, expectedCode) => {
    expect((await requestEstimate(bounds)).code).toBe(expectedCode);
  });
});
