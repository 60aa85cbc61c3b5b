import type { FileRequest } from '@mining-claims/app/src/platform/pack-storage';
import type { PlatformServices } from '@mining-claims/app/src/platform/platform-services';

/** Stands in for a system transfer, and returns the content that it would have saved. */
export async function downloadWithFetch(
  fetch: PlatformServices['fetch'],
  { url, headers, signal, onProgress }: FileRequest,
): Promise<Uint8Array> {
  const response = await fetch(url, { headers, signal });
  if (response.status >= 300) throw new Error(`GET ${url} answered ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  onProgress(bytes.length);
  return bytes;
}
