import { once } from 'node:events';
import { createServer } from 'node:http';
import { getTileAt } from '@mining-claims/core/tiles/tile-coordinates';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeClock } from '../../../dev/stand-ins/fake-clock';
import { createTestServer } from '../../../test/support/backend';
import { formatTilePath, getLayerStatus } from '../../../test/support/vector-tiles';
import { fetchRasterTile, MAX_RASTER_TILE_BYTES } from './fetch-raster-tile';
import { createRasterTileCache } from './raster-tile-cache';

const SOURCE = { id: 'sample', urlTemplate: 'https://example.com/map?bbox={bbox-epsg-3857}' };
const NOVA_SCOTIA_POSITION = [-62.7, 45];

const sendImage = (_request, response) =>
  response.writeHead(200, { 'content-type': 'image/png' }).end('image');

/** Starts a loopback server that stands in for every publisher. */
async function startPublisher(handleRequest = sendImage) {
  const requestedUrls = [];
  const server = createServer((request, response) => {
    requestedUrls.push(request.url);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;
  const sourceAccess = {
    resolveUrl: (url) => url.replace(new URL(url).origin, origin),
    isPermitted: () => false,
  };
  const fetchTile = (timeoutMs?) =>
    fetchRasterTile(sourceAccess, SOURCE, { z: 1, x: 0, y: 0 }, timeoutMs);
  return { origin, sourceAccess, requestedUrls, fetchTile };
}

describe('fetchRasterTile', () => {
  test("requests the tile's bounds in EPSG:3857", async () => {
    const { fetchTile, requestedUrls } = await startPublisher();

    await fetchTile();

    expect(requestedUrls).toEqual(['/map?bbox=-20037508.342789244,0,0,20037508.342789244']);
  });

  test('follows a redirect on the same host', async () => {
    const { fetchTile } = await startPublisher((request, response) =>
      request.url === '/moved'
        ? sendImage(request, response)
        : response.writeHead(302, { location: '/moved' }).end(),
    );

    expect(String((await fetchTile()).data)).toBe('image');
  });

  test('does not follow a redirect to another host', async () => {
    const otherPublisher = await startPublisher();
    const { fetchTile } = await startPublisher((_request, response) =>
      response.writeHead(302, { location: otherPublisher.origin }).end(),
    );

    await expect(fetchTile()).rejects.toThrow('not its configured host');
    expect(otherPublisher.requestedUrls).toEqual([]);
  });

  test.each([
    ['a redirect loop', 302, { location: '/again' }, '', 'redirects more than 3 times'],
    ['an error under HTTP 200', 200, { 'content-type': 'text/xml' }, '<Error/>', '"text/xml"'],
    ['an HTTP error', 500, { 'content-type': 'image/png' }, 'image', 'HTTP 500'],
    ['an empty image', 200, { 'content-type': 'image/png' }, '', 'is empty'],
    [
      'an oversized image',
      200,
      { 'content-type': 'image/png' },
      Buffer.alloc(MAX_RASTER_TILE_BYTES + 1),
      'larger than 2097152 bytes',
    ],
  ])('refuses %s', async (_fault, status, headers, body, expectedMessage) => {
    const { fetchTile } = await startPublisher((_request, response) =>
      response.writeHead(status, headers).end(body),
    );

    await expect(fetchTile()).rejects.toMatchObject({
      statusCode: 502,
      message: expect.stringContaining(expectedMessage),
    });
  });

  test('times out on an image that never ends', async () => {
    const { fetchTile } = await startPublisher((_request, response) =>
      response.writeHead(200, { 'content-type': 'image/png' }).write('ima'),
    );

    await expect(fetchTile(50)).rejects.toMatchObject({ statusCode: 504 });
  });
});

describe('the raster cache', () => {
  function createCache(maxBytes = 100) {
    const clock = createFakeClock('2027-01-10T17:00:00Z');
    const readTile = createRasterTileCache(clock, maxBytes);
    const fetchTile = vi.fn(async (key) => ({ data: Buffer.from(key), contentType: 'image/png' }));
    return { clock, fetchTile, readKey: (key) => readTile(key, () => fetchTile(key)) };
  }

  test('evicts the least recently used tile', async () => {
    const { fetchTile, readKey } = createCache(2);

    for (const key of 'abacab') await readKey(key);

    expect(fetchTile.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
  });

  test('fetches once for concurrent requests', async () => {
    const { fetchTile, readKey } = createCache();

    await Promise.all([readKey('a'), readKey('a')]);

    expect(fetchTile).toHaveBeenCalledOnce();
  });

  test('fetches again after a day', async () => {
    const { clock, fetchTile, readKey } = createCache();
    await readKey('a');
    clock.setNow('2027-01-11T17:00:00Z');

    await readKey('a');

    expect(fetchTile).toHaveBeenCalledTimes(2);
  });

  test('does not keep a failure', async () => {
    const { fetchTile, readKey } = createCache();
    fetchTile.mockRejectedValueOnce(new Error('unavailable'));
    await expect(readKey('a')).rejects.toThrow('unavailable');

    expect(String((await readKey('a')).data)).toBe('a');
  });
});

describe('the raster route', () => {
  async function createFixture() {
    const { backend, server } = await createTestServer();
    const { sourceAccess, requestedUrls } = await startPublisher();
    backend.sourceAccess = sourceAccess;
    const { tileUrl } = await getLayerStatus(server, 'gravity', 'NS');
    const requestAt = (position) => server.inject(formatTilePath(tileUrl, getTileAt(position, 9)));
    return { server, sourceAccess, requestedUrls, requestAt };
  }

  test('streams an image, and serves the second request from its cache', async () => {
    const { requestAt, requestedUrls } = await createFixture();
    await requestAt(NOVA_SCOTIA_POSITION);

    const response = await requestAt(NOVA_SCOTIA_POSITION);

    expect([response.headers['content-type'], response.body]).toEqual(['image/png', 'image']);
    expect(requestedUrls).toHaveLength(1);
  });

  test("requests the operator's URL in place of the publisher's", async () => {
    const { sourceAccess, requestAt, requestedUrls } = await createFixture();
    sourceAccess.getOperatorUrl = () => 'https://example.com/mirror?bbox={bbox-epsg-3857}';

    await requestAt(NOVA_SCOTIA_POSITION);

    expect(requestedUrls).toEqual([expect.stringContaining('/mirror?bbox=-')]);
  });

  test('refuses a URL without the bounds placeholder', async () => {
    const { sourceAccess, requestAt } = await createFixture();
    sourceAccess.getOperatorUrl = () => 'https://example.com/mirror';

    const response = await requestAt(NOVA_SCOTIA_POSITION);

    expect(response.json().message).toBe(
      'The URL of raster source ns-gravity has no {bbox-epsg-3857}',
    );
  });

  test('requests nothing for a tile outside the province', async () => {
    const { requestAt, requestedUrls } = await createFixture();

    expect((await requestAt([-100, 45])).statusCode).toBe(204);
    expect(requestedUrls).toEqual([]);
  });

  test('neither lists nor streams a source that lacks its permission', async () => {
    const { server } = await createFixture();
    const { x, y } = getTileAt(NOVA_SCOTIA_POSITION, 14);

    const status = await getLayerStatus(server, 'property-parcels', 'NS');
    const response = await server.inject(
      `/tiles/NS/property-parcels/000000000000/14/${x}/${y}.png`,
    );

    expect(status).toMatchObject({ hasData: false, tileUrl: null });
    expect(response.statusCode).toBe(404);
  });
});
