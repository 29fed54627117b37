export const catalogue = /* sql */ `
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

-- The PayPal that first served a live site. No other may serve it.
create table paypal_host (
  singleton boolean primary key default true check (singleton),
  host text not null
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
  large bytea not null,
  unused_since timestamptz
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
`;
