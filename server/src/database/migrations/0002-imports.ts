export const importsMigration = `
  create table layer_versions (
    province text not null,
    layer_id text not null,
    data_version integer not null,
    row_count integer not null,
    import_date date not null,
    updated_at timestamptz not null,
    primary key (province, layer_id)
  );
`;
