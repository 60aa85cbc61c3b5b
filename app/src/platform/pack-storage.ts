export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

/** The directory of offline packs, which the system does not purge. It has no subdirectories. */
export interface PackStorage {
  /** Without a trailing slash. Never store it: iOS moves the app's container on an update. */
  getDirectoryUri(): string;
  getFreeByteCount(): Promise<number>;
  listFileNames(): Promise<string[]>;
  /** Returns 0 when the file does not exist. */
  getByteCount(fileName: string): Promise<number>;
  readBytes(fileName: string): Promise<Uint8Array>;
  /**
   * Replaces the file with the response, in a transfer that the system may continue while the app
   * is suspended. Rejects on an abort, a failure or an error status, and may then leave a short file.
   */
  downloadFile(fileName: string, request: FileRequest): Promise<void>;
  /** An `offset` of 0 creates or empties the file first. `offset` is at most the file's size. */
  writeBytes(fileName: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Returns lower-case hexadecimal. The file is streamed, not read into memory. */
  computeMd5(fileName: string): Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
