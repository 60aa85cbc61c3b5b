export const tilesMigration = `select 1`;
