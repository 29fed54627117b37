export const backOffice = /* sql */ `
-- The actor's name is copied, so that renaming or deleting an account cannot rewrite the log.
create table audit_entries (
  id bigint generated always as identity primary key,
  area text not null,
  summary text not null,
  details text[] not null,
  actor_id id references users,
  actor_name text not null,
  actor_email text not null,
  at timestamptz not null
);
create index on audit_entries (area, id);

create table invitations (
  id id primary key,
  token_hash text not null unique,
  email text not null unique,
  role text not null check (role in ('staff', 'admin')),
  staff_cafe_id id references cafes,
  invited_by id not null references users,
  expires_at timestamptz not null,
  check ((role = 'staff') = (staff_cafe_id is not null))
);

create table reward_grants (
  idempotency_key id primary key,
  fingerprint text not null,
  granted integer not null
);
`;
