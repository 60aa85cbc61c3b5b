import { z } from 'zod';
import { calendarDateSchema } from '../time/calendar-date';
import { PACK_FILE_KINDS, PACK_FORMAT_VERSION } from './pack-format';

/** A file is downloaded as gzip members, each of which inflates to this size, the last to less. */
export const CHUNK_BYTE_COUNT = 1024 * 1024;

export const packFileIdSchema = z.string().regex(/^[0-9a-f]{12}$/);

export const packFileSchema = z.object({
  /** Differs for every build. */
  id: packFileIdSchema,
  kind: z.enum(PACK_FILE_KINDS),
  dataDate: calendarDateSchema,
  /** The size and MD5 of the SQLite file, after decompression. */
  byteCount: z.int(),
  md5: z.string(),
  /** The compressed size of each gzip member, in order. */
  chunkByteCounts: z.array(z.int()),
});
export type PackFileInfo = z.infer<typeof packFileSchema>;

export const packManifestSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  /** Null until the province's claims have been imported. */
  files: z.object({ tenure: packFileSchema, geology: packFileSchema }).nullable(),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
export type PackFiles = NonNullable<PackManifest['files']>;

/** The manifest of any other format is only known to have `formatVersion`. */
export const anyPackManifestSchema = z.union([
  packManifestSchema,
  z.object({ formatVersion: z.int().refine((version) => version !== PACK_FORMAT_VERSION) }),
]);
export type AnyPackManifest = z.infer<typeof anyPackManifestSchema>;

export function sumByteCounts(byteCounts: number[]): number {
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

export function countDownloadBytes(files: PackFileInfo[]): number {
  return sumByteCounts(files.flatMap((file) => file.chunkByteCounts));
}

export function countInstalledBytes(files: PackFileInfo[]): number {
  return sumByteCounts(files.map((file) => file.byteCount));
}
