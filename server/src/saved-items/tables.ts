export type SavedItemTables = object;
