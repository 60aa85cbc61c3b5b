export const billingMigration = `
  create table subscriptions (
    store text not null,
    subscription_id text not null,
    user_id uuid not null references users (id) on delete cascade,
    plan_id text not null,
    expires_at timestamptz,
    will_renew boolean not null,
    checked_at timestamptz not null,
    primary key (store, subscription_id)
  );
  create index on subscriptions (user_id);
`;
