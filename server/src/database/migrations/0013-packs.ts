export const packsMigration = `select 1`;
