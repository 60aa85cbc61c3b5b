export const featuresMigration = `
  create table features (
    province text not null,
    layer_id text not null,
    id text collate "C" not null,
    name text,
    category text not null,
    commodities text[] not null,
    importance real not null,
    value double precision,
    attributes jsonb not null,
    record_url text,
    geometry geometry(Geometry, 4326) not null,
    primary key (province, layer_id, id)
  );
  -- Coordinates barely compress, and decompressing them slows every read of a large polygon.
  alter table features alter column geometry set storage external;
  create index features_geometry_index on features using gist (geometry);
`;
