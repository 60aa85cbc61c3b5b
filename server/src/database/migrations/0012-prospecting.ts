export const prospectingMigration = `
  create table fee_tables (
    province text primary key,
    unit text not null,
    work_period_years integer not null
  );
  insert into fee_tables values ('NS', 'cell', 2), ('ON', 'cell', 1), ('BC', 'hectare', 1);

  create table fees (
    province text not null references fee_tables,
    kind text not null,
    tenure_right text not null,
    tier_start integer not null check (tier_start >= 1),
    amount_cents integer not null check (amount_cents >= 0),
    is_confirmed boolean not null,
    updated_on date not null,
    primary key (province, kind, tenure_right, tier_start)
  );
  insert into fees values
    ('NS', 'staking',      'mineral',  1,   1000, false, '2027-01-10'),
    ('NS', 'work',         'mineral',  1,  40000, false, '2027-01-10'),
    ('NS', 'work',         'mineral', 11,  60000, false, '2027-01-10'),
    ('NS', 'work',         'mineral', 17,  80000, false, '2027-01-10'),
    ('NS', 'work',         'mineral', 25, 160000, false, '2027-01-10'),
    ('ON', 'staking',      'mineral',  1,   5000, true,  '2027-01-10'),
    ('ON', 'work',         'mineral',  1,  40000, true,  '2027-01-10'),
    ('ON', 'reduced-work', 'mineral',  1,  20000, true,  '2027-01-10'),
    ('BC', 'staking',      'mineral',  1,    175, true,  '2027-01-10'),
    ('BC', 'staking',      'placer',   1,    500, true,  '2027-01-10'),
    ('BC', 'work',         'mineral',  1,    500, true,  '2027-01-10'),
    ('BC', 'work',         'mineral',  3,   1000, true,  '2027-01-10'),
    ('BC', 'work',         'mineral',  5,   1500, true,  '2027-01-10'),
    ('BC', 'work',         'mineral',  7,   2000, true,  '2027-01-10'),
    ('BC', 'work',         'placer',   1,   2000, true,  '2027-01-10');

  create index features_target_rank_index on features (province, value desc, id)
    where layer_id = 'heatmap';
`;
