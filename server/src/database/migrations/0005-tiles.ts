export const tilesMigration = `
  create table tile_sets (
    id text primary key,
    build_number bigint generated always as identity,
    province text not null,
    layer_id text not null,
    data_version integer not null,
    data_updated_at timestamptz not null,
    definition_hash text not null,
    started_at timestamptz not null,
    completed_at timestamptz
  );
  create index tile_sets_layer_index on tile_sets (province, layer_id);
`;
