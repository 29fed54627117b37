export const upkeep = /* sql */ `
create table paypal_host (
  singleton boolean primary key default true check (singleton),
  host text not null
);

alter table images add unused_since timestamptz;
`;
