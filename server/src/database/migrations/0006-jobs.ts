export const jobsMigration = `select 1`;
