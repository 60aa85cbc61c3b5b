import { z } from 'zod';
import { createApiClient, NetworkError } from './api-client';

const SIGNED_OUT = { getAccessToken: () => null, refreshAccessToken: async () => null };

function createClient(response) {
  return createApiClient(
    { apiUrl: 'https://api.example.com', fetch: async () => response },
    SIGNED_OUT,
  );
}

function buildFileResponse(byteCount, contentLength) {
  return {
    status: 200,
    headers: new Map([['content-length', String(contentLength)]]),
    arrayBuffer: async () => new ArrayBuffer(byteCount),
  };
}

test('returns a file whose length is the stated one', async () => {
  expect(await createClient(buildFileResponse(10, 10)).requestBytes('/photo')).toHaveLength(10);
});

test('rejects a file that is shorter than its stated length', async () => {
  await expect(
    createClient(buildFileResponse(4, 10)).requestBytes('/photo'),
  ).rejects.toBeInstanceOf(NetworkError);
});

test('treats the HTML page of a captive portal as a network error', async () => {
  const client = createClient({ status: 200, text: async () => '<html>Sign in to Wi-Fi</html>' });

  await expect(client.request('/health', z.unknown())).rejects.toBeInstanceOf(NetworkError);
});

test('throws the server’s error code', async () => {
  const client = createClient({
    status: 403,
    text: async () => '{"code":"pro_required","message":"Pro"}',
  });

  await expect(client.request('/targets', z.unknown())).rejects.toMatchObject({
    statusCode: 403,
    code: 'pro_required',
  });
});
