export const savedItemsMigration = `
  create table saved_items (
    user_id uuid not null references users (id) on delete cascade,
    id uuid not null,
    sequence_number bigint not null,
    change_ids uuid[] not null,
    kind text,
    photo_ids uuid[] not null,
    -- json and not jsonb, which refuses a NUL character or half a surrogate pair in pasted text.
    item json,
    changed_at timestamptz not null,
    primary key (user_id, id),
    unique (user_id, sequence_number)
  );

  create table media_files (
    user_id uuid not null,
    item_id uuid not null,
    photo_id uuid not null,
    key text primary key,
    size_bytes integer not null,
    foreign key (user_id, item_id) references saved_items (user_id, id) on delete cascade
  );
  create index on media_files (user_id, item_id);
`;
