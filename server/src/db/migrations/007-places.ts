export const places = `
create table saved_places (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null,
  stop jsonb not null
);
create unique index one_place_a_name on saved_places (user_id, fold_text(name));
`;
