export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text not null,
    pro_expires_at timestamptz,
    current_province text,
    created_at timestamptz not null
  );
`;
