export const jobsMigration = `
  create table job_runs (
    id bigint generated always as identity primary key,
    job_name text not null,
    status text not null,
    started_at timestamptz not null,
    finished_at timestamptz,
    results jsonb not null default '[]',
    error text
  );
  create index job_runs_name_index on job_runs (job_name, started_at);

  create table operator_notices (
    subject text primary key,
    sent_at timestamptz not null
  );
`;
