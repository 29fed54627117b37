export const counter = /* sql */ `
alter table orders
  add group_name text,
  add held_at timestamptz,
  add former_numbers integer[] not null default '{}';

alter table order_lines add allergens_corrected boolean not null default false;

create index order_events_cancelled on order_events (at) where status = 'cancelled';

create table attendance (
  cafe_id id primary key references cafes,
  screen_seen_at timestamptz,
  mail_tried_at timestamptz,
  mailed boolean not null default false
);
`;
