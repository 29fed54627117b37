export const orders = /* sql */ `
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
  group_name text,
  ward_run_id id,
  pickup_mode text not null check (pickup_mode in ('asap', 'scheduled')),
  pickup_at timestamptz not null,
  pickup_date date not null,
  estimated_ready_at timestamptz not null,
  number integer check (number between 1 and 9999),
  former_numbers integer[] not null default '{}',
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
  held_at timestamptz,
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
  allergens_corrected boolean not null default false,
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
create index order_events_cancelled on order_events (at) where status = 'cancelled';

create table order_numbers (
  cafe_id id not null references cafes,
  pickup_date date not null,
  last_number integer not null,
  primary key (cafe_id, pickup_date)
);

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
`;
