export const money = /* sql */ `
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
-- Reports start here, since an index on orders is written again at each change of status.
create index payments_settled on payments (settled_at) where status = 'succeeded';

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

-- The practice gateways' own books. Written outside our transactions, and empty on a real site.
create table gateway_books (
  key id primary key,
  value jsonb not null
);
`;
