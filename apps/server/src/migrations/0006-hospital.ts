export const hospital = /* sql */ `
create table ward_runs (
  id id primary key,
  link id not null unique,
  host_id id not null references users,
  cafe_id id not null references cafes,
  name text not null,
  version integer not null default 1,
  -- Its latest order, which may have been cancelled.
  order_id id references orders,
  created_at timestamptz not null,
  closes_at timestamptz not null
);
create index on ward_runs (host_id, created_at);
create index on ward_runs (created_at);
alter table orders add foreign key (ward_run_id) references ward_runs on delete set null;
create index orders_by_run on orders (ward_run_id) where ward_run_id is not null;
create unique index one_live_order_a_run on orders (ward_run_id)
  where ward_run_id is not null and status <> 'cancelled';

create table ward_run_lines (
  run_id id not null references ward_runs on delete cascade,
  id id not null,
  position integer not null,
  author text not null,
  cup_name text not null,
  item_id id not null,
  name text not null,
  option_ids text[] not null,
  option_names text[] not null,
  quantity integer not null check (quantity > 0),
  note text not null,
  allergy_alert text[] not null,
  primary key (run_id, id)
);

create table pickup_links (
  order_id id primary key references orders,
  link id not null unique
);

create table usuals (
  id id primary key,
  user_id id not null references users,
  cafe_id id not null references cafes,
  position integer not null,
  name text not null,
  lines jsonb not null
);
create index on usuals (user_id);
`;
