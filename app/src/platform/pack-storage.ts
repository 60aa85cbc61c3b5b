export type PackStorage = object;
