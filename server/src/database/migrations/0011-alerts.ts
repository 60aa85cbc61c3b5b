export const alertsMigration = `
  create table claim_watches (
    user_id uuid not null references users (id) on delete cascade,
    province text not null,
    tenure_id text collate "C" not null,
    due_date date,
    reminders_sent integer[] not null default '{}',
    is_removal_reported boolean not null default false,
    created_at timestamptz not null,
    primary key (user_id, province, tenure_id)
  );

  create table area_watches (
    id uuid primary key,
    user_id uuid not null references users (id) on delete cascade,
    province text not null,
    name text not null,
    tenure_rights text[] not null,
    area_hectares double precision not null,
    geometry geometry(Polygon, 4326) not null,
    created_at timestamptz not null
  );
  create index area_watches_user_index on area_watches (user_id);
  create index area_watches_geometry_index on area_watches using gist (geometry);

  create table alerts (
    id bigint generated always as identity primary key,
    user_id uuid not null references users (id) on delete cascade,
    content jsonb not null,
    tenure_ids text[] not null default '{}',
    created_at timestamptz not null,
    next_attempt_at timestamptz,
    attempt_count integer not null default 0,
    notified_registration_ids uuid[] not null default '{}',
    notified_at timestamptz
  );
  create index alerts_user_index on alerts (user_id, id);
  create index alerts_outbox_index on alerts (next_attempt_at, id) where next_attempt_at is not null;

  create table open_ground_events (
    area_watch_id uuid not null references area_watches (id) on delete cascade,
    alert_id bigint,
    lapsed_at date not null,
    tenure_id text collate "C" not null,
    tenure_right text not null,
    holder text,
    due_date date,
    cell_keys integer[] not null,
    area_hectares double precision not null
  );
  create index open_ground_events_area_index on open_ground_events (area_watch_id, lapsed_at);

  create table alert_pauses (
    user_id uuid primary key references users (id) on delete cascade
  );

  create table push_registrations (
    id uuid primary key,
    user_id uuid not null references users (id) on delete cascade,
    platform text not null,
    token text not null unique,
    registered_at timestamptz not null
  );
  create index push_registrations_user_index on push_registrations (user_id);

  create table alert_checkpoints (
    province text primary key,
    last_opened_cell_id bigint not null default 0,
    claim_groups_version integer not null default 0
  );
  insert into alert_checkpoints (province) values ('NS'), ('ON'), ('BC');

  -- Keeps only unaccented lower-case letters and digits, so the result has no LIKE wildcard.
  create function normalize_holder(holder text) returns text
    language sql immutable parallel safe
    return regexp_replace(lower(normalize(holder, NFKD)), '[^a-z0-9]', '', 'g');

  create table claim_groups (
    province text not null,
    expires_at date not null,
    tenure_id text collate "C" not null,
    tenure_right text not null,
    holder text,
    holder_key text generated always as (normalize_holder(holder)) stored,
    tenure_ids text[] not null,
    area_hectares double precision not null,
    envelope geometry(Geometry, 4326) not null,
    primary key (province, expires_at, tenure_id)
  );
  create index claim_groups_holder_index on claim_groups using gin (holder_key gin_trgm_ops);
  create index claim_groups_envelope_index on claim_groups using gist (envelope);

  create index opened_cells_date_index on opened_cells (province, lapsed_at, former_tenure_id);
  create index claims_first_seen_index on claims (province, first_seen_date);
  create index title_records_published_index on title_records (province, to_date)
    where origin = 'registry';
`;
