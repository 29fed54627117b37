export const limits = /* sql */ `
create table attempt_counts (
  key text primary key,
  attempts integer not null,
  blocked boolean not null default false,
  resets_at timestamptz not null
);
create index attempt_counts_blocked on attempt_counts (resets_at) where blocked;

-- Written just before its order, so it names the order by its key.
create table slot_holds (
  idempotency_key id primary key,
  person text not null,
  address text not null,
  expires_at timestamptz not null
);
create index on slot_holds (person);
create index on slot_holds (address);

-- With the index on order numbers, this finds what is due for erasure without another index on orders.
create table erasure_marks (
  cafe_id id primary key references cafes,
  erased_through date not null
);

create table contacts_kept (
  order_id id primary key references orders
);
`;
