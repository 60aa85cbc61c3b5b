export const savedItemsMigration = `select 1`;
