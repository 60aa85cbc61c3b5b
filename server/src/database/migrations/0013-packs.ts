export const packsMigration = `
  create table pack_files (
    id text primary key,
    build_number bigint generated always as identity,
    province text not null,
    kind text not null,
    format_version integer not null,
    fingerprint text not null,
    data_date date not null,
    byte_count bigint not null,
    md5 text not null,
    chunk_byte_counts integer[] not null,
    built_at timestamptz not null
  );
`;
