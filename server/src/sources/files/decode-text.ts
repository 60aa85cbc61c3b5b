import { SourceError } from '../source-error';

export type ByteStream = AsyncIterable<Uint8Array>;

/** Drops a byte order mark. With `fatal`, it throws when `bytes` is not valid in `encoding`. */
export async function* decodeText(
  bytes: ByteStream,
  encoding = 'utf-8',
  fatal = true,
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal });
  function decodeChunk(chunk?: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new SourceError(
        `The file is not ${encoding} text. Save it in that encoding (in Excel: "CSV UTF-8")`,
      );
    }
  }
  for await (const chunk of bytes) yield decodeChunk(chunk);
  yield decodeChunk();
}
