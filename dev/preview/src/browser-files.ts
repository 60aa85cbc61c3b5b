/** The preview's file system is the browser's Cache Storage, which survives a reload. */
function openFiles(): Promise<Cache> {
  return caches.open('files');
}

function toUrl(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

export async function readBrowserFile(path: string): Promise<Blob | null> {
  const response = await (await openFiles()).match(toUrl(path));
  return response ? response.blob() : null;
}

export async function writeBrowserFile(path: string, content: Blob): Promise<void> {
  await (await openFiles()).put(toUrl(path), new Response(content));
}

export async function deleteBrowserFile(path: string): Promise<void> {
  await (await openFiles()).delete(toUrl(path));
}

export async function listBrowserFiles(directory: string): Promise<string[]> {
  const requests = await (await openFiles()).keys();
  return requests
    .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
    .filter((path) => path.startsWith(`${directory}/`));
}
