/**
 * The app's own files. Each `path` is relative to the document directory. Store paths and never
 * URIs: iOS moves the app's container when the app is updated.
 */
export interface FileStorage {
  /** Returns a URI that `<Image>` can load, or null when the file does not exist. */
  findUri(path: string): Promise<string | null>;
  /** Returns null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** An interrupted write leaves no partial file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the paths of the files in `directory`, which need not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Writes a file that the system may delete later, and returns its URI for `shareFile`. Text is UTF-8. */
  writeCacheFile(fileName: string, content: string | Uint8Array): Promise<string>;
}
