export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text not null,
    token_version integer not null default 0,
    pro_granted_until timestamptz,
    pro_expires_at timestamptz,
    current_province text,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users (id) on delete cascade,
    generation integer not null default 0,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table challenges (
    id uuid primary key,
    purpose text not null,
    email text not null,
    password_hash text,
    code_hash text,
    attempt_count integer not null default 0,
    expires_at timestamptz not null
  );
  create index on challenges (email);

  create table rate_limit_counters (
    key text primary key,
    request_count integer not null,
    expires_at timestamptz not null
  );
`;
