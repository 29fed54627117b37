export const counter = /* sql */ `
create table attendance (
  cafe_id id primary key references cafes,
  screen_seen_at timestamptz,
  mail_tried_at timestamptz,
  mailed boolean not null default false
);
`;
