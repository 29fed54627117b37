export const ordering = /* sql */ `
-- Ids are random ASCII, so a locale's collation would only slow their indexes.
create domain id as text collate "C";
create domain cents as integer check (value >= 0);

create table site (
  singleton boolean primary key default true check (singleton),
  mode text not null check (mode in ('demo', 'live')),
  signing_key text not null,
  version integer not null default 1,
  name text not null,
  legal_name text not null default '',
  abn text not null default '',
  contact text not null default '',
  time_zone text not null,
  privacy_notice text not null default '',
  top_up_amounts_cents integer[] not null,
  balance_cap_cents cents not null,
  reward_rules jsonb not null
);

create table cafes (
  id id primary key,
  version integer not null default 1,
  menu_version integer not null default 1,
  sort_order integer not null,
  name text not null,
  location_hint text not null,
  hours jsonb not null,
  exceptions jsonb not null default '[]',
  prep_minutes_base integer not null check (prep_minutes_base >= 0),
  minutes_per_order integer not null default 2 check (minutes_per_order >= 0),
  slot_cap integer check (slot_cap > 0),
  is_open boolean not null default true,
  paused_until timestamptz,
  delay_minutes integer not null default 0 check (delay_minutes >= 0),
  delay_until timestamptz
);

create table images (
  id id primary key,
  small bytea not null,
  large bytea not null
);

create table categories (
  id id primary key,
  cafe_id id not null references cafes,
  version integer not null default 1,
  sort_order integer not null,
  name text not null,
  serving_hours jsonb,
  archived boolean not null default false
);
create index on categories (cafe_id);

create table option_groups (
  id id primary key,
  cafe_id id not null references cafes,
  version integer not null default 1,
  name text not null,
  min_select integer not null,
  max_select integer not null,
  archived boolean not null default false,
  check (min_select between 0 and max_select)
);
create index on option_groups (cafe_id);

create table options (
  id id primary key,
  group_id id not null references option_groups,
  sort_order integer not null,
  name text not null,
  price_delta_cents integer not null,
  preselected boolean not null default false,
  sold_out boolean not null default false,
  sold_out_until timestamptz,
  allergens jsonb,
  archived boolean not null default false
);
create index on options (group_id);

create table menu_items (
  id id primary key,
  cafe_id id not null references cafes,
  category_id id not null references categories,
  version integer not null default 1,
  sort_order integer not null,
  name text not null,
  description text not null default '',
  price_cents cents not null,
  image_id id references images,
  sold_out boolean not null default false,
  sold_out_until timestamptz,
  option_group_ids text[] not null default '{}',
  gst_free boolean not null default false,
  reward_eligible boolean not null default true,
  allergens jsonb,
  dietary_tags text[] not null default '{}',
  kilojoules integer check (kilojoules >= 0),
  health_rating text check (health_rating in ('green', 'amber', 'red')),
  archived boolean not null default false
);
create index on menu_items (cafe_id);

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

create table sessions (
  id id primary key,
  user_id id not null references users,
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

create table attempt_counts (
  key text primary key,
  attempts integer not null,
  resets_at timestamptz not null
);

create table orders (
  id id primary key,
  idempotency_key id not null unique,
  fingerprint text not null,
  version integer not null,
  status text not null check (
    status in ('pending_payment', 'received', 'preparing', 'ready', 'collected', 'cancelled')),
  cafe_id id not null references cafes,
  user_id id references users,
  customer_name text not null,
  guest_phone text,
  pickup_mode text not null check (pickup_mode in ('asap', 'scheduled')),
  pickup_at timestamptz not null,
  pickup_date date not null,
  estimated_ready_at timestamptz not null,
  number integer check (number between 1 and 9999),
  subtotal_cents cents not null,
  discount_cents cents not null,
  total_cents cents not null,
  gst_cents cents not null,
  credit_cents cents not null,
  reward_id id,
  cancel_reason text,
  cancel_note text not null default '',
  no_show boolean not null default false,
  created_at timestamptz not null,
  paid_at timestamptz,
  first_started_at timestamptz,
  ready_at timestamptz,
  unique (cafe_id, pickup_date, number),
  check (total_cents = subtotal_cents - discount_cents and credit_cents <= total_cents),
  check ((status = 'cancelled') = (cancel_reason is not null)),
  check ((number is null) = (paid_at is null)),
  check (paid_at is not null or status in ('pending_payment', 'cancelled'))
);
create index orders_open on orders (cafe_id, status, pickup_at) include (pickup_mode)
  where status in ('received', 'preparing', 'ready');
create index orders_unpaid on orders (cafe_id, pickup_at) where status = 'pending_payment';
create index orders_by_user on orders (user_id, created_at, id) where user_id is not null;

create table order_lines (
  id id not null,
  order_id id not null references orders,
  position integer not null,
  item_id id not null,
  name text not null,
  option_ids text[] not null,
  option_names text[] not null,
  option_prices_cents integer[] not null,
  unit_price_cents cents not null,
  quantity integer not null check (quantity > 0),
  discount_cents cents not null,
  gst_cents cents not null,
  gst_free boolean not null,
  note text not null,
  cup_name text,
  allergens jsonb not null,
  allergy_alert text[] not null,
  allergy_alert_erased boolean not null default false,
  refunded_at timestamptz,
  primary key (order_id, id)
);

create table order_events (
  order_id id not null references orders,
  version integer not null,
  status text not null,
  actor_id id references users,
  note text not null,
  at timestamptz not null,
  primary key (order_id, version)
);

create table order_numbers (
  cafe_id id not null references cafes,
  pickup_date date not null,
  last_number integer not null,
  primary key (cafe_id, pickup_date)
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

create table payments (
  id id primary key,
  purpose text not null check (purpose in ('order', 'topup', 'auto_topup')),
  method text not null check (method in ('card', 'paypal', 'credit')),
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  order_id id references orders,
  user_id id references users,
  idempotency_key id,
  amount_cents cents not null check (amount_cents > 0),
  refunded_cents cents not null default 0,
  saved_card_id id,
  card_brand text,
  card_last4 text,
  provider_ref text,
  capture_ref text,
  approval_url text,
  chargeable_until timestamptz,
  charges_sent integer not null default 0,
  last_sent_at timestamptz,
  failure text,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null,
  created_at timestamptz not null,
  settled_at timestamptz,
  check ((purpose = 'order') = (order_id is not null)),
  check (refunded_cents <= amount_cents),
  check (refunded_cents = 0 or status = 'succeeded')
);
create index on payments (order_id);
create index on payments (user_id, created_at) where user_id is not null;
create unique index on payments (user_id, idempotency_key) where idempotency_key is not null;
create unique index one_auto_top_up_at_a_time on payments (user_id)
  where purpose = 'auto_topup' and status = 'pending';
create index payments_due on payments (next_attempt_at) where status = 'pending';

create table refunds (
  id id primary key,
  payment_id id not null references payments,
  order_id id references orders,
  amount_cents cents not null check (amount_cents > 0),
  gst_cents cents not null,
  reason text not null check (reason in ('cancelled', 'line', 'goodwill', 'late_payment', 'balance')),
  note text not null,
  status text not null check (status in ('pending', 'succeeded', 'needs_payout', 'paid_out')),
  provider_ref text,
  failure text,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null,
  created_at timestamptz not null,
  settled_at timestamptz
);
create index on refunds (payment_id);
create index on refunds (order_id);
create index refunds_open on refunds (next_attempt_at) where status in ('pending', 'needs_payout');

create table ledger_entries (
  id bigint generated always as identity primary key,
  user_id id not null references users,
  delta_cents integer not null check (delta_cents <> 0),
  balance_after_cents cents not null,
  reason text not null check (reason in ('topup', 'auto_topup', 'order', 'refund', 'payout')),
  ref_id id not null,
  created_at timestamptz not null
);
create index on ledger_entries (user_id, id);
create unique index on ledger_entries (ref_id, reason) where reason <> 'refund';

-- Inserting a ledger entry is the only way to change a balance.
create function apply_ledger_entry() returns trigger language plpgsql as $$
begin
  update users set balance_cents = balance_cents + new.delta_cents where id = new.user_id
    returning balance_cents into new.balance_after_cents;
  return new;
end $$;
create trigger apply before insert on ledger_entries
  for each row execute function apply_ledger_entry();

create function refuse_outside_ledger() returns trigger language plpgsql as $$
begin
  raise exception 'a balance changes only by a new ledger entry';
end $$;
create trigger ledger_only before update of balance_cents on users
  for each row when (pg_trigger_depth() = 0) execute function refuse_outside_ledger();
create trigger append_only before update or delete on ledger_entries
  for each row execute function refuse_outside_ledger();

create table stamps (
  order_id id primary key references orders,
  user_id id not null references users
);

create table rewards (
  id id primary key,
  user_id id not null references users,
  kind text not null check (kind in ('free_item', 'percent_off')),
  value integer not null check (value >= 0),
  stamps_spent integer not null,
  state text not null check (state in ('available', 'used', 'expired', 'revoked')),
  used_order_id id unique references orders,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check ((state = 'used') = (used_order_id is not null)),
  check (kind <> 'percent_off' or value <= 100)
);
create index on rewards (user_id);
create index on rewards (expires_at) where state = 'available';

create table notifications (
  id id primary key,
  position bigint generated always as identity,
  order_id id references orders,
  user_id id references users,
  title text not null,
  body text not null,
  read boolean not null default false,
  attempts integer not null default 0,
  next_attempt_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (order_id);
create index on notifications (user_id, position) where user_id is not null;
create index on notifications (next_attempt_at) where next_attempt_at is not null;

create table push_devices (
  id id primary key,
  address jsonb not null,
  order_id id references orders,
  user_id id references users,
  session_id id references sessions on delete cascade,
  receipt_id text,
  receipt_due_at timestamptz,
  created_at timestamptz not null,
  check ((order_id is null) <> (session_id is null))
);
create index on push_devices (order_id);
create index on push_devices (user_id);
create index on push_devices (session_id);

-- The practice gateways' own books. Written outside our transactions, and empty on a real site.
create table gateway_books (
  key id primary key,
  value jsonb not null
);
`;
