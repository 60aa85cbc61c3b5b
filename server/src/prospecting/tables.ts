export type ProspectingTables = object;
