export const unlocatedTitlesMigration = `
  alter table unlocated_titles
    add column tenure_right text not null default 'mineral',
    add column holder_names text[] not null default '{}',
    add column vicinity geometry(Geometry, 4326),
    add column is_resolved boolean not null default false,
    add column cell_keys integer[],
    add column geometry geometry(Geometry, 4326);

  create table source_row_counts (
    source_id text primary key,
    row_count integer not null
  );
`;
