export interface SharedFile {
  /** A `file://` URI in the app's own storage. */
  uri: string;
  mimeType: string;
}

/** Hands something to the operating system. A share that the user cancels resolves normally. */
export interface SystemService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** While `isOn`, the screen does not lock by itself. */
  setScreenKeptOn(isOn: boolean): Promise<void>;
  playSelectionHaptic(): void;
  createUuid(): string;
}
