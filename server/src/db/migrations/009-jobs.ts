export const jobs = `
create table finished_jobs (
  id bigint not null,
  revision integer not null,
  at timestamptz not null,
  primary key (id, revision)
);
`;
