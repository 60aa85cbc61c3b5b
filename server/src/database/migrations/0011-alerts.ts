export const alertsMigration = `select 1`;
