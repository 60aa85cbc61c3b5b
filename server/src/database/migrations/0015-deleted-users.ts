export const deletedUsersMigration = `
  create table deleted_users (
    id uuid primary key,
    session_ids uuid[] not null
  );
  create index on deleted_users using gin (session_ids);
`;
