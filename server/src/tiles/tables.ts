export type TileTables = object;
