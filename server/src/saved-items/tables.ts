import type { ItemKind, SavedItem } from '@mining-claims/core/saved-items/saved-item';
import type { ColumnType } from 'kysely';

/** A deleted item keeps its row, with a null `kind` and `item`, so that other phones learn of it. */
export interface SavedItemTable {
  userId: string;
  id: string;
  /** Counts the user's changes in commit order. It is the cursor of a pull. */
  sequenceNumber: number;
  changeIds: string[];
  kind: ItemKind | null;
  photoIds: string[];
  item: ColumnType<SavedItem | null, string | null, string | null>;
  changedAt: Date;
}

export interface MediaFileTable {
  userId: string;
  itemId: string;
  photoId: string;
  /** The file's path under the media directory. */
  key: string;
  sizeBytes: number;
}

export interface SavedItemTables {
  savedItems: SavedItemTable;
  mediaFiles: MediaFileTable;
}
