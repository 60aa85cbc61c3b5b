export const billingMigration = `select 1`;
