export const claimsMigration = `
  create table claims (
    province text not null,
    tenure_id text collate "C" not null,
    layer_id text not null,
    source_id text,
    kind text not null,
    tenure_right text not null,
    type_label text not null,
    name text,
    holder text,
    holder_names text[] not null,
    registry_status text,
    is_legacy boolean not null,
    issued_at date,
    expires_at date,
    first_seen_date date not null,
    removed_at date,
    last_seen_date date,
    area_hectares double precision not null,
    cell_keys integer[] not null,
    geometry geometry(Geometry, 4326) not null,
    primary key (province, tenure_id)
  );
  create index claims_geometry_index on claims using gist (geometry);

  create table vacated_cells (
    province text not null,
    tenure_right text not null,
    cell_key integer not null,
    former_tenure_id text collate "C" not null,
    vacated_at date not null,
    primary key (province, tenure_right, cell_key)
  );

  create table unlocated_titles (
    province text not null,
    source_id text not null,
    tenure_id text collate "C" not null,
    first_seen_date date not null,
    primary key (source_id, tenure_id)
  );

  create table opened_cells (
    id bigint generated always as identity primary key,
    province text not null,
    tenure_right text not null,
    cell_key integer not null,
    former_tenure_id text collate "C" not null,
    lapsed_at date not null,
    centre geometry(Point, 4326) not null
  );
  create index opened_cells_centre_index on opened_cells using gist (centre);

  create table title_records (
    province text not null,
    tenure_id text collate "C" not null,
    tenure_right text not null,
    holder text,
    from_date date,
    to_date date,
    end_reason text not null,
    origin text not null,
    cell_keys integer[] not null,
    geometry geometry(Geometry, 4326) not null
  );
  create index title_records_reduction_index on title_records (province, to_date)
    where end_reason = 'reduced';
  create index title_records_geometry_index on title_records using gist (geometry);
  create index title_records_tenure_index on title_records (province, tenure_id);
`;
