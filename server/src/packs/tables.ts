export type PackTables = object;
