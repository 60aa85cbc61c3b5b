export const searchMigration = `
  create table search_terms (
    province text collate "C" not null,
    tier smallint not null,
    term text collate "C" not null,
    weight smallint not null,
    layer_id text collate "C" not null,
    id text collate "C" not null,
    all_terms text collate "C" not null,
    name text not null,
    category text not null,
    commodities text[] not null,
    detail text,
    west double precision not null,
    south double precision not null,
    east double precision not null,
    north double precision not null
  );
  -- The trailing columns let a scan reject other layers and latitudes without reading the table.
  create index search_terms_term_index on search_terms
    (province, tier, term, weight desc, layer_id, id, south, north);
  create index search_terms_layer_index on search_terms (layer_id, province);

  create table search_index_versions (
    province text not null,
    layer_id text not null,
    data_version integer not null,
    index_format integer not null,
    primary key (province, layer_id)
  );

  create index claims_holder_names_index on claims using gin (holder_names)
    where removed_at is null;
`;
