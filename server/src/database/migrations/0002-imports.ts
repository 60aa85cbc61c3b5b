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

  create table source_reads (
    source_id text primary key,
    fingerprint text,
    import_date date not null
  );

  create table source_archives (
    source_id text primary key,
    archive_date date not null
  );

  -- The structure method joins overlapping parts, where the default would cut the overlap out.
  -- A polygon without area becomes empty.
  create function repair_geometry(geometry) returns geometry
    language sql immutable parallel safe
    return case
      when ST_IsValid($1, 0) then $1
      else ST_MakeValid($1, 'method=structure keepcollapsed=false')
    end;
`;
