export const accounts = /* sql */ `
-- A deleted account keeps this row, emptied of personal data, so that its money records stay whole.
create table users (
  id id primary key,
  email text unique,
  display_name text not null,
  password_hash text,
  role text not null check (role in ('customer', 'staff', 'admin')),
  staff_cafe_id id references cafes,
  balance_cents cents not null default 0,
  stamps integer not null default 0,
  auto_top_up_cents cents,
  auto_top_up_card_id id,
  auto_top_up_consented_at timestamptz,
  created_at timestamptz not null,
  deleted_at timestamptz,
  payout_contact text,
  check ((role = 'staff') = (staff_cafe_id is not null)),
  check ((deleted_at is null) = (email is not null))
);
create index users_owed on users (id)
  where deleted_at is not null and (balance_cents > 0 or payout_contact is not null);
create index users_team on users (role) where role <> 'customer';
create index users_newest on users (created_at, id);

create table sessions (
  id id primary key,
  user_id id not null references users,
  second_factor_given boolean not null default false,
  started_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table password_resets (
  token_hash text primary key,
  user_id id not null references users,
  expires_at timestamptz not null
);
create index on password_resets (user_id);

create table second_factors (
  user_id id primary key references users,
  secret text not null,
  last_step integer
);

create table saved_cards (
  id id primary key,
  user_id id not null references users,
  provider_card_ref text not null,
  brand text not null,
  last4 text not null,
  expiry text not null,
  created_at timestamptz not null,
  -- Set when the card is removed here. The row goes once the gateway has removed it too.
  next_attempt_at timestamptz,
  attempts integer not null default 0
);
create index on saved_cards (user_id);
create index on saved_cards (next_attempt_at) where next_attempt_at is not null;
alter table users add foreign key (auto_top_up_card_id) references saved_cards;
`;
