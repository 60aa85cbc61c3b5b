export const prospectingMigration = `select 1`;
