export const MAX_PHOTO_EDGE_PIXELS = 2048;

export type PhotoSource = 'camera' | 'library';

/** `uris` is empty when the user cancels. */
export type PhotoPickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

/** Each URI is a temporary, upright JPEG whose long edge is at most `MAX_PHOTO_EDGE_PIXELS`. */
export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the photos of a pick during which Android destroyed the app's activity. */
  recoverPhotos(): Promise<string[]>;
}
