CREATE DOMAIN public.cents AS integer
	CONSTRAINT cents_check CHECK ((VALUE >= 0));

CREATE DOMAIN public.id AS text COLLATE pg_catalog."C";

CREATE FUNCTION public.apply_ledger_entry() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  update users set balance_cents = balance_cents + new.delta_cents where id = new.user_id
    returning balance_cents into new.balance_after_cents;
  return new;
end $$;

CREATE FUNCTION public.refuse_outside_ledger() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  raise exception 'a balance changes only by a new ledger entry';
end $$;

CREATE TABLE public.attempt_counts (
    key text NOT NULL,
    attempts integer NOT NULL,
    blocked boolean DEFAULT false NOT NULL,
    resets_at timestamp with time zone NOT NULL
);

CREATE TABLE public.attendance (
    cafe_id public.id NOT NULL,
    screen_seen_at timestamp with time zone,
    mail_tried_at timestamp with time zone,
    mailed boolean DEFAULT false NOT NULL
);

CREATE TABLE public.audit_entries (
    id bigint NOT NULL,
    area text NOT NULL,
    summary text NOT NULL,
    details text[] NOT NULL,
    actor_id public.id,
    actor_name text NOT NULL,
    actor_email text NOT NULL,
    at timestamp with time zone NOT NULL
);

ALTER TABLE public.audit_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.cafes (
    id public.id NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    menu_version integer DEFAULT 1 NOT NULL,
    sort_order integer NOT NULL,
    name text NOT NULL,
    location_hint text NOT NULL,
    hours jsonb NOT NULL,
    exceptions jsonb DEFAULT '[]'::jsonb NOT NULL,
    prep_minutes_base integer NOT NULL,
    minutes_per_order integer DEFAULT 2 NOT NULL,
    slot_cap integer,
    is_open boolean DEFAULT true NOT NULL,
    paused_until timestamp with time zone,
    delay_minutes integer DEFAULT 0 NOT NULL,
    delay_until timestamp with time zone,
    CONSTRAINT cafes_delay_minutes_check CHECK ((delay_minutes >= 0)),
    CONSTRAINT cafes_minutes_per_order_check CHECK ((minutes_per_order >= 0)),
    CONSTRAINT cafes_prep_minutes_base_check CHECK ((prep_minutes_base >= 0)),
    CONSTRAINT cafes_slot_cap_check CHECK ((slot_cap > 0))
);

CREATE TABLE public.categories (
    id public.id NOT NULL,
    cafe_id public.id NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    sort_order integer NOT NULL,
    name text NOT NULL,
    serving_hours jsonb,
    archived boolean DEFAULT false NOT NULL
);

CREATE TABLE public.contacts_kept (
    order_id public.id NOT NULL
);

CREATE TABLE public.erasure_marks (
    cafe_id public.id NOT NULL,
    erased_through date NOT NULL
);

CREATE TABLE public.gateway_books (
    key public.id NOT NULL,
    value jsonb NOT NULL
);

CREATE TABLE public.images (
    id public.id NOT NULL,
    small bytea NOT NULL,
    large bytea NOT NULL,
    unused_since timestamp with time zone
);

CREATE TABLE public.invitations (
    id public.id NOT NULL,
    token_hash text NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    staff_cafe_id public.id,
    invited_by public.id NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT invitations_check CHECK (((role = 'staff'::text) = (staff_cafe_id IS NOT NULL))),
    CONSTRAINT invitations_role_check CHECK ((role = ANY (ARRAY['staff'::text, 'admin'::text])))
);

CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);

CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);

CREATE TABLE public.ledger_entries (
    id bigint NOT NULL,
    user_id public.id NOT NULL,
    delta_cents integer NOT NULL,
    balance_after_cents public.cents NOT NULL,
    reason text NOT NULL,
    ref_id public.id NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ledger_entries_delta_cents_check CHECK ((delta_cents <> 0)),
    CONSTRAINT ledger_entries_reason_check CHECK ((reason = ANY (ARRAY['topup'::text, 'auto_topup'::text, 'order'::text, 'refund'::text, 'payout'::text])))
);

ALTER TABLE public.ledger_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.menu_items (
    id public.id NOT NULL,
    cafe_id public.id NOT NULL,
    category_id public.id NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    sort_order integer NOT NULL,
    name text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    price_cents public.cents NOT NULL,
    image_id public.id,
    sold_out boolean DEFAULT false NOT NULL,
    sold_out_until timestamp with time zone,
    option_group_ids text[] DEFAULT '{}'::text[] NOT NULL,
    gst_free boolean DEFAULT false NOT NULL,
    reward_eligible boolean DEFAULT true NOT NULL,
    allergens jsonb,
    dietary_tags text[] DEFAULT '{}'::text[] NOT NULL,
    kilojoules integer,
    health_rating text,
    archived boolean DEFAULT false NOT NULL,
    CONSTRAINT menu_items_health_rating_check CHECK ((health_rating = ANY (ARRAY['green'::text, 'amber'::text, 'red'::text]))),
    CONSTRAINT menu_items_kilojoules_check CHECK ((kilojoules >= 0))
);

CREATE TABLE public.notifications (
    id public.id NOT NULL,
    "position" bigint NOT NULL,
    order_id public.id,
    user_id public.id,
    title text NOT NULL,
    body text NOT NULL,
    read boolean DEFAULT false NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    next_attempt_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL
);

ALTER TABLE public.notifications ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.option_groups (
    id public.id NOT NULL,
    cafe_id public.id NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    name text NOT NULL,
    min_select integer NOT NULL,
    max_select integer NOT NULL,
    archived boolean DEFAULT false NOT NULL,
    CONSTRAINT option_groups_check CHECK (((min_select >= 0) AND (min_select <= max_select)))
);

CREATE TABLE public.options (
    id public.id NOT NULL,
    group_id public.id NOT NULL,
    sort_order integer NOT NULL,
    name text NOT NULL,
    price_delta_cents integer NOT NULL,
    preselected boolean DEFAULT false NOT NULL,
    sold_out boolean DEFAULT false NOT NULL,
    sold_out_until timestamp with time zone,
    allergens jsonb,
    archived boolean DEFAULT false NOT NULL
);

CREATE TABLE public.order_events (
    order_id public.id NOT NULL,
    version integer NOT NULL,
    status text NOT NULL,
    actor_id public.id,
    note text NOT NULL,
    at timestamp with time zone NOT NULL
);

CREATE TABLE public.order_lines (
    id public.id NOT NULL,
    order_id public.id NOT NULL,
    "position" integer NOT NULL,
    item_id public.id NOT NULL,
    name text NOT NULL,
    option_ids text[] NOT NULL,
    option_names text[] NOT NULL,
    option_prices_cents integer[] NOT NULL,
    unit_price_cents public.cents NOT NULL,
    quantity integer NOT NULL,
    discount_cents public.cents NOT NULL,
    gst_cents public.cents NOT NULL,
    gst_free boolean NOT NULL,
    note text NOT NULL,
    cup_name text,
    allergens jsonb NOT NULL,
    allergens_corrected boolean DEFAULT false NOT NULL,
    allergy_alert text[] NOT NULL,
    allergy_alert_erased boolean DEFAULT false NOT NULL,
    refunded_at timestamp with time zone,
    CONSTRAINT order_lines_quantity_check CHECK ((quantity > 0))
);

CREATE TABLE public.order_numbers (
    cafe_id public.id NOT NULL,
    pickup_date date NOT NULL,
    last_number integer NOT NULL
);

CREATE TABLE public.orders (
    id public.id NOT NULL,
    idempotency_key public.id NOT NULL,
    fingerprint text NOT NULL,
    version integer NOT NULL,
    status text NOT NULL,
    cafe_id public.id NOT NULL,
    user_id public.id,
    customer_name text NOT NULL,
    guest_phone text,
    group_name text,
    ward_run_id public.id,
    pickup_mode text NOT NULL,
    pickup_at timestamp with time zone NOT NULL,
    pickup_date date NOT NULL,
    estimated_ready_at timestamp with time zone NOT NULL,
    number integer,
    former_numbers integer[] DEFAULT '{}'::integer[] NOT NULL,
    subtotal_cents public.cents NOT NULL,
    discount_cents public.cents NOT NULL,
    total_cents public.cents NOT NULL,
    gst_cents public.cents NOT NULL,
    credit_cents public.cents NOT NULL,
    reward_id public.id,
    cancel_reason text,
    cancel_note text DEFAULT ''::text NOT NULL,
    no_show boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone,
    first_started_at timestamp with time zone,
    ready_at timestamp with time zone,
    held_at timestamp with time zone,
    CONSTRAINT orders_check CHECK ((((total_cents)::integer = ((subtotal_cents)::integer - (discount_cents)::integer)) AND ((credit_cents)::integer <= (total_cents)::integer))),
    CONSTRAINT orders_check1 CHECK (((status = 'cancelled'::text) = (cancel_reason IS NOT NULL))),
    CONSTRAINT orders_check2 CHECK (((number IS NULL) = (paid_at IS NULL))),
    CONSTRAINT orders_check3 CHECK (((paid_at IS NOT NULL) OR (status = ANY (ARRAY['pending_payment'::text, 'cancelled'::text])))),
    CONSTRAINT orders_number_check CHECK (((number >= 1) AND (number <= 9999))),
    CONSTRAINT orders_pickup_mode_check CHECK ((pickup_mode = ANY (ARRAY['asap'::text, 'scheduled'::text]))),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['pending_payment'::text, 'received'::text, 'preparing'::text, 'ready'::text, 'collected'::text, 'cancelled'::text])))
);

CREATE TABLE public.password_resets (
    token_hash text NOT NULL,
    user_id public.id NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.payments (
    id public.id NOT NULL,
    purpose text NOT NULL,
    method text NOT NULL,
    status text NOT NULL,
    order_id public.id,
    user_id public.id,
    idempotency_key public.id,
    amount_cents public.cents NOT NULL,
    refunded_cents public.cents DEFAULT 0 NOT NULL,
    saved_card_id public.id,
    card_brand text,
    card_last4 text,
    provider_ref text,
    capture_ref text,
    approval_url text,
    chargeable_until timestamp with time zone,
    charges_sent integer DEFAULT 0 NOT NULL,
    last_sent_at timestamp with time zone,
    failure text,
    attempts integer DEFAULT 0 NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    settled_at timestamp with time zone,
    CONSTRAINT payments_amount_cents_check CHECK (((amount_cents)::integer > 0)),
    CONSTRAINT payments_check CHECK (((purpose = 'order'::text) = (order_id IS NOT NULL))),
    CONSTRAINT payments_check1 CHECK (((refunded_cents)::integer <= (amount_cents)::integer)),
    CONSTRAINT payments_check2 CHECK ((((refunded_cents)::integer = 0) OR (status = 'succeeded'::text))),
    CONSTRAINT payments_method_check CHECK ((method = ANY (ARRAY['card'::text, 'paypal'::text, 'credit'::text]))),
    CONSTRAINT payments_purpose_check CHECK ((purpose = ANY (ARRAY['order'::text, 'topup'::text, 'auto_topup'::text]))),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'succeeded'::text, 'failed'::text])))
);

CREATE TABLE public.paypal_host (
    singleton boolean DEFAULT true NOT NULL,
    host text NOT NULL,
    CONSTRAINT paypal_host_singleton_check CHECK (singleton)
);

CREATE TABLE public.pickup_links (
    order_id public.id NOT NULL,
    link public.id NOT NULL
);

CREATE TABLE public.push_devices (
    id public.id NOT NULL,
    address jsonb NOT NULL,
    order_id public.id,
    user_id public.id,
    session_id public.id,
    receipt_id text,
    receipt_due_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT push_devices_check CHECK (((order_id IS NULL) <> (session_id IS NULL)))
);

CREATE TABLE public.refunds (
    id public.id NOT NULL,
    payment_id public.id NOT NULL,
    order_id public.id,
    amount_cents public.cents NOT NULL,
    gst_cents public.cents NOT NULL,
    reason text NOT NULL,
    note text NOT NULL,
    status text NOT NULL,
    provider_ref text,
    failure text,
    attempts integer DEFAULT 0 NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    settled_at timestamp with time zone,
    CONSTRAINT refunds_amount_cents_check CHECK (((amount_cents)::integer > 0)),
    CONSTRAINT refunds_reason_check CHECK ((reason = ANY (ARRAY['cancelled'::text, 'line'::text, 'goodwill'::text, 'late_payment'::text, 'balance'::text]))),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'succeeded'::text, 'needs_payout'::text, 'paid_out'::text])))
);

CREATE TABLE public.reward_grants (
    idempotency_key public.id NOT NULL,
    fingerprint text NOT NULL,
    granted integer NOT NULL
);

CREATE TABLE public.rewards (
    id public.id NOT NULL,
    user_id public.id NOT NULL,
    kind text NOT NULL,
    value integer NOT NULL,
    stamps_spent integer NOT NULL,
    state text NOT NULL,
    used_order_id public.id,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT rewards_check CHECK (((state = 'used'::text) = (used_order_id IS NOT NULL))),
    CONSTRAINT rewards_check1 CHECK (((kind <> 'percent_off'::text) OR (value <= 100))),
    CONSTRAINT rewards_kind_check CHECK ((kind = ANY (ARRAY['free_item'::text, 'percent_off'::text]))),
    CONSTRAINT rewards_state_check CHECK ((state = ANY (ARRAY['available'::text, 'used'::text, 'expired'::text, 'revoked'::text]))),
    CONSTRAINT rewards_value_check CHECK ((value >= 0))
);

CREATE TABLE public.saved_cards (
    id public.id NOT NULL,
    user_id public.id NOT NULL,
    provider_card_ref text NOT NULL,
    brand text NOT NULL,
    last4 text NOT NULL,
    expiry text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    next_attempt_at timestamp with time zone,
    attempts integer DEFAULT 0 NOT NULL
);

CREATE TABLE public.second_factors (
    user_id public.id NOT NULL,
    secret text NOT NULL,
    last_step integer
);

CREATE TABLE public.sessions (
    id public.id NOT NULL,
    user_id public.id NOT NULL,
    second_factor_given boolean DEFAULT false NOT NULL,
    started_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.site (
    singleton boolean DEFAULT true NOT NULL,
    mode text NOT NULL,
    signing_key text NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    name text NOT NULL,
    legal_name text DEFAULT ''::text NOT NULL,
    abn text DEFAULT ''::text NOT NULL,
    contact text DEFAULT ''::text NOT NULL,
    time_zone text NOT NULL,
    privacy_notice text DEFAULT ''::text NOT NULL,
    top_up_amounts_cents integer[] NOT NULL,
    balance_cap_cents public.cents NOT NULL,
    reward_rules jsonb NOT NULL,
    CONSTRAINT site_mode_check CHECK ((mode = ANY (ARRAY['demo'::text, 'live'::text]))),
    CONSTRAINT site_singleton_check CHECK (singleton)
);

CREATE TABLE public.slot_holds (
    idempotency_key public.id NOT NULL,
    person text NOT NULL,
    address text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.stamps (
    order_id public.id NOT NULL,
    user_id public.id NOT NULL
);

CREATE TABLE public.users (
    id public.id NOT NULL,
    email text,
    display_name text NOT NULL,
    password_hash text,
    role text NOT NULL,
    staff_cafe_id public.id,
    balance_cents public.cents DEFAULT 0 NOT NULL,
    stamps integer DEFAULT 0 NOT NULL,
    auto_top_up_cents public.cents,
    auto_top_up_card_id public.id,
    auto_top_up_consented_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    payout_contact text,
    CONSTRAINT users_check CHECK (((role = 'staff'::text) = (staff_cafe_id IS NOT NULL))),
    CONSTRAINT users_check1 CHECK (((deleted_at IS NULL) = (email IS NOT NULL))),
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['customer'::text, 'staff'::text, 'admin'::text])))
);

CREATE TABLE public.usuals (
    id public.id NOT NULL,
    user_id public.id NOT NULL,
    cafe_id public.id NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    lines jsonb NOT NULL
);

CREATE TABLE public.ward_run_lines (
    run_id public.id NOT NULL,
    id public.id NOT NULL,
    "position" integer NOT NULL,
    author text NOT NULL,
    cup_name text NOT NULL,
    item_id public.id NOT NULL,
    name text NOT NULL,
    option_ids text[] NOT NULL,
    option_names text[] NOT NULL,
    quantity integer NOT NULL,
    note text NOT NULL,
    allergy_alert text[] NOT NULL,
    CONSTRAINT ward_run_lines_quantity_check CHECK ((quantity > 0))
);

CREATE TABLE public.ward_runs (
    id public.id NOT NULL,
    link public.id NOT NULL,
    host_id public.id NOT NULL,
    cafe_id public.id NOT NULL,
    name text NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    order_id public.id,
    created_at timestamp with time zone NOT NULL,
    closes_at timestamp with time zone NOT NULL
);

INSERT INTO public.attempt_counts (key, attempts, blocked, resets_at) VALUES
	('exlI4K-pPI49e1Mgzfp7feTuDKaB6I5_wSihCdJ8Jrg', 0, false, '2027-02-06 02:10:00+00'),
	('zqEU4rwiDxD6Oz7lElMYC342osfqcxREQRqebbpJxg8', 0, false, '2027-02-06 02:10:00+00'),
	('3z1fWp4oCl158rFpc-CjfGPPS6MsRVcv6KQGcpXa-Ms', 0, false, '2027-02-07 02:00:00+00'),
	('jcK3cQhhsjj1b29Lsri7sUKsFj27Lm3htM7D5ak7MEg', 1, false, '2027-02-06 03:00:00+00'),
	('M_qGKebFRtECif5nFj5P2HfD2QXp2cUOnYzvnDh1tQI', 1, false, '2027-02-06 02:30:00+00'),
	('7KblPhuNTevRgQoLOJ4yHeV-sRNxE1AYzpd0cAxe2G8', 1, false, '2027-02-06 02:30:00+00'),
	('3r17DAqAAhteFnIr_qHD_VxLCBGgchqCMahhRYYe3cs', 1, false, '2027-02-07 02:01:00+00');

INSERT INTO public.attendance (cafe_id, screen_seen_at, mail_tried_at, mailed) VALUES
	('caf_PZBApaz1wuQf46gC', '2027-02-06 02:01:00+00', NULL, false);

INSERT INTO public.audit_entries (id, area, summary, details, actor_id, actor_name, actor_email, at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'cafes', 'Added Atrium', '{}', 'usr_jNHNQ7gDl6bMhXYJ', 'Lee', 'kfuqngt0kzliejg8qz5tx7ivzivvjwqy@example.com', '2027-01-06 02:00:00+00'),
	(2, 'menus', 'Added the category Coffee at Atrium', '{"Serving hours: 6:00 am to 3:00 pm"}', 'usr_jNHNQ7gDl6bMhXYJ', 'Lee', 'kfuqngt0kzliejg8qz5tx7ivzivvjwqy@example.com', '2027-01-06 02:00:00+00'),
	(3, 'menus', 'Added the option group Milk at Atrium', '{"Choose at least: 1","Choose at most: 1","Options: Oat","Oat (Extra: $0.80; Allergens: oats (may contain soy))"}', 'usr_jNHNQ7gDl6bMhXYJ', 'Lee', 'kfuqngt0kzliejg8qz5tx7ivzivvjwqy@example.com', '2027-01-06 02:00:00+00'),
	(4, 'menus', 'Added Caffè latte at Atrium', '{"Category: Coffee","Price: $5.00","Options: Milk","Allergens: oats (may contain soy)","Dietary tags: vegan","Kilojoules: 600","Healthy Options colour: amber"}', 'usr_jNHNQ7gDl6bMhXYJ', 'Lee', 'kfuqngt0kzliejg8qz5tx7ivzivvjwqy@example.com', '2027-01-06 02:00:00+00'),
	(5, 'people', 'Set up a second factor', '{}', 'usr_rAQQgJYfLm1OCbjA', 'Lee', 'ewih0dxjo6nx0rbrorxuskvgc1ddztqe@example.com', '2027-02-06 02:00:00+00'),
	(6, 'people', 'Invited ana@example.com as staff at Atrium', '{}', 'usr_rAQQgJYfLm1OCbjA', 'Lee', 'ewih0dxjo6nx0rbrorxuskvgc1ddztqe@example.com', '2027-02-06 02:00:00+00'),
	(7, 'rewards', 'Granted a reward to customer usr_ofPj3JTWoU0A8x0M', '{"10% off, for 7 days"}', 'usr_rAQQgJYfLm1OCbjA', 'Lee', 'ewih0dxjo6nx0rbrorxuskvgc1ddztqe@example.com', '2027-02-06 02:00:00+00'),
	(8, 'rewards', 'Granted a reward to customer usr_ofPj3JTWoU0A8x0M', '{"Free item up to $7.00, for 30 days"}', 'usr_rAQQgJYfLm1OCbjA', 'Lee', 'ewih0dxjo6nx0rbrorxuskvgc1ddztqe@example.com', '2027-02-06 02:00:00+00');

INSERT INTO public.cafes (id, version, menu_version, sort_order, name, location_hint, hours, exceptions, prep_minutes_base, minutes_per_order, slot_cap, is_open, paused_until, delay_minutes, delay_until) VALUES
	('caf_PZBApaz1wuQf46gC', 1, 4, 0, 'Atrium', 'Level 1', '[{"open": "06:00", "close": "18:00", "weekday": 1}, {"open": "06:00", "close": "18:00", "weekday": 2}, {"open": "06:00", "close": "18:00", "weekday": 3}, {"open": "06:00", "close": "18:00", "weekday": 4}, {"open": "06:00", "close": "18:00", "weekday": 5}, {"open": "06:00", "close": "18:00", "weekday": 6}, {"open": "06:00", "close": "18:00", "weekday": 7}]', '[{"date": "2027-04-25", "periods": []}]', 5, 2, 5, true, NULL, 0, NULL);

INSERT INTO public.categories (id, cafe_id, version, sort_order, name, serving_hours, archived) VALUES
	('cat_uR7ByHGWU9jGMbJa', 'caf_PZBApaz1wuQf46gC', 1, 1, 'Coffee', '{"open": "06:00", "close": "15:00"}', false);

INSERT INTO public.contacts_kept (order_id) VALUES
	('ord_uYtlDvQID0MRYJ2p');

INSERT INTO public.erasure_marks (cafe_id, erased_through) VALUES
	('caf_PZBApaz1wuQf46gC', '2027-01-06');

INSERT INTO public.gateway_books (key, value) VALUES
	('local-charge/pay_XudI1vW4BJYycn0U', '{"outcome": {"card": {"brand": "Visa", "last4": "4242", "expiry": "2030-01"}, "kind": "succeeded", "captureRef": "local-charge/pay_XudI1vW4BJYycn0U", "savedCardRef": null}, "refunds": {}, "paymentId": "pay_XudI1vW4BJYycn0U", "amountCents": 580}'),
	('local-charge/pay_R9aT5c4JD2z3iccz', '{"outcome": {"card": {"brand": "Visa", "last4": "4242", "expiry": "2030-01"}, "kind": "succeeded", "captureRef": "local-charge/pay_R9aT5c4JD2z3iccz", "savedCardRef": null}, "refunds": {}, "paymentId": "pay_R9aT5c4JD2z3iccz", "amountCents": 2000}'),
	('local-card/sav_CLuMBnieNrc8eo6M', '{"conduct": "approve", "removed": false, "summary": {"brand": "Visa", "last4": "4242", "expiry": "2030-01"}}'),
	('local-charge/pay_exEXsWRpuDeJnGuC', '{"outcome": {"card": {"brand": "Visa", "last4": "4242", "expiry": "2030-01"}, "kind": "succeeded", "captureRef": "local-charge/pay_exEXsWRpuDeJnGuC", "savedCardRef": null}, "refunds": {}, "paymentId": "pay_exEXsWRpuDeJnGuC", "amountCents": 322}'),
	('local-charge/pay_1QbkafZ5ChrKWsds', '{"outcome": {"card": {"brand": "Visa", "last4": "4242", "expiry": "2030-01"}, "kind": "succeeded", "captureRef": "local-charge/pay_1QbkafZ5ChrKWsds", "savedCardRef": null}, "refunds": {}, "paymentId": "pay_1QbkafZ5ChrKWsds", "amountCents": 280}'),
	('paypal/token/6d72972a-0684-4c0a-b155-5b898c17327b', '{"expiresAt": 1801911660000}'),
	('paypal/request/order/create-pay_mSmiHselOr5VXpjG', '{"at": 1801879260000}'),
	('paypal/order/FEE08F8BD3CA4D308', '{"id": "FEE08F8BD3CA4D308", "card": null, "cents": 580, "status": "PAYER_ACTION_REQUIRED", "wallet": {"brandName": "Hospital Cafes", "cancelUrl": "http://127.0.0.1:41227/paypal/order/ord_wJk4KylaRXP25in9", "returnUrl": "http://127.0.0.1:41227/paypal/order/ord_wJk4KylaRXP25in9", "approvalUrl": "http://127.0.0.1:41227/paypal-stand-in/checkoutnow?token=FEE08F8BD3CA4D308"}, "capture": null, "customId": "pay_mSmiHselOr5VXpjG", "createdAt": 1801879260000, "invoiceId": "pay_mSmiHselOr5VXpjG", "savesCard": false}');

INSERT INTO public.images (id, small, large, unused_since) VALUES
	('img_Gn0TgvMdJsiELhKAj3Ut5c', '\x52494646aa00000057454250565038209e000000500d009d012ac000c0003e6d369949a42322a1204800800d89696ee1767608e01f603f40247da6800379507f960e7de183b4aaf25027afe79bd89ccf40465eda29dd37b1399e808cbdb453ba6f62733d01197b68a774dec4e67a0232f6d14ee9bd89ccf40465eda29dd37b1399e808cbdb445000feff253effee80053f67ffff9e99ff824ffe093f2989d9f7bf897bdf47a356e6d6fb926becadc0400000', '\x524946463e040000574542505650382032040000f079009d012ac0031c023e6d369949a42322a1200800800d89696ee177df02d02f40bc01fa0123efafa2000d19404db9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab60ed9ab607ce9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74e9d3a74df0000feffb6fbbffdd000a7ecfffff9e99ff824ffe093f27693bff6fbb6275809baeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeaeae77695ba0400', NULL);

INSERT INTO public.invitations (id, token_hash, email, role, staff_cafe_id, invited_by, expires_at) VALUES
	('inv_YjHmSc2jCQPf3b2v', 'HoLOZAEBXZXJq_N6qe6PHLbs5yeN2rTTG9suQVFl4Po', 'ana@example.com', 'staff', 'caf_PZBApaz1wuQf46gC', 'usr_rAQQgJYfLm1OCbjA', '2027-02-13 02:00:00+00');

INSERT INTO public.kysely_migration (name, "timestamp") VALUES
	('0001-catalogue', '2027-01-06T09:35:11.221Z'),
	('0002-accounts', '2027-01-06T09:35:11.234Z'),
	('0003-orders', '2027-01-06T09:35:11.250Z'),
	('0004-money', '2027-01-06T09:35:11.267Z'),
	('0005-counter', '2027-01-06T09:35:11.270Z'),
	('0006-hospital', '2027-01-06T09:35:11.279Z'),
	('0007-back-office', '2027-01-06T09:35:11.285Z'),
	('0008-limits', '2027-01-06T09:35:11.294Z');

INSERT INTO public.kysely_migration_lock (id, is_locked) VALUES
	('migration_lock', 0);

INSERT INTO public.ledger_entries (id, user_id, delta_cents, balance_after_cents, reason, ref_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'usr_ofPj3JTWoU0A8x0M', 2000, 2000, 'topup', 'pay_R9aT5c4JD2z3iccz', '2027-02-06 02:00:00+00'),
	(2, 'usr_ofPj3JTWoU0A8x0M', -200, 1800, 'order', 'ord_hHve81xErnkTfCWt', '2027-02-06 02:00:00+00'),
	(3, 'usr_ofPj3JTWoU0A8x0M', -300, 1500, 'order', 'ord_t3BbPBRnuoNzsuB2', '2027-02-06 02:01:00+00');

INSERT INTO public.menu_items (id, cafe_id, category_id, version, sort_order, name, description, price_cents, image_id, sold_out, sold_out_until, option_group_ids, gst_free, reward_eligible, allergens, dietary_tags, kilojoules, health_rating, archived) VALUES
	('itm_Lpg3wbzH8PYlK0vK', 'caf_PZBApaz1wuQf46gC', 'cat_uR7ByHGWU9jGMbJa', 1, 1, 'Caffè latte', 'Smooth', 500, 'img_Gn0TgvMdJsiELhKAj3Ut5c', false, NULL, '{grp_EdeuWXc26ZNwv7YN}', false, true, '{"contains": ["oats"], "mayContain": ["soy"]}', '{vegan}', 600, 'amber', false);

INSERT INTO public.notifications (id, "position", order_id, user_id, title, body, read, attempts, next_attempt_at, created_at) OVERRIDING SYSTEM VALUE VALUES
	('ntf_EmH3R64aOlHHSf53', 3, 'ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M', 'Order 0001: Received', 'Atrium', false, 0, NULL, '2027-02-06 02:00:00+00'),
	('ntf_DqZAJOfxVscIIQkJ', 4, 'ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M', 'Order 0001: Being prepared', 'Atrium', false, 0, NULL, '2027-02-06 02:00:00+00'),
	('ntf_ta0OWVjrIY45ccod', 5, 'ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M', 'Order 0001: Ready', 'Atrium', false, 0, NULL, '2027-02-06 02:00:00+00'),
	('ntf_hpALVRkCU55yrDmX', 6, 'ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M', 'Order 0001: Collected', 'Atrium', false, 0, NULL, '2027-02-06 02:00:00+00'),
	('ntf_q3QPHsMsdTl9dmct', 7, 'ord_t3BbPBRnuoNzsuB2', 'usr_ofPj3JTWoU0A8x0M', 'Order 0002: Received', 'Atrium', false, 0, NULL, '2027-02-06 02:01:00+00');

INSERT INTO public.option_groups (id, cafe_id, version, name, min_select, max_select, archived) VALUES
	('grp_EdeuWXc26ZNwv7YN', 'caf_PZBApaz1wuQf46gC', 1, 'Milk', 1, 1, false);

INSERT INTO public.options (id, group_id, sort_order, name, price_delta_cents, preselected, sold_out, sold_out_until, allergens, archived) VALUES
	('opt_94l0dj2MZrSwLPaT', 'grp_EdeuWXc26ZNwv7YN', 0, 'Oat', 80, false, false, NULL, '{"contains": ["oats"], "mayContain": ["soy"]}', false);

INSERT INTO public.order_events (order_id, version, status, actor_id, note, at) VALUES
	('ord_uYtlDvQID0MRYJ2p', 1, 'pending_payment', NULL, '', '2027-01-06 02:00:00+00'),
	('ord_uYtlDvQID0MRYJ2p', 2, 'received', NULL, '', '2027-01-06 02:00:00+00'),
	('ord_uYtlDvQID0MRYJ2p', 3, 'cancelled', NULL, '', '2027-01-06 02:00:00+00'),
	('ord_hHve81xErnkTfCWt', 1, 'pending_payment', 'usr_ofPj3JTWoU0A8x0M', '', '2027-02-06 02:00:00+00'),
	('ord_hHve81xErnkTfCWt', 2, 'received', NULL, '', '2027-02-06 02:00:00+00'),
	('ord_hHve81xErnkTfCWt', 3, 'preparing', 'usr_YzvgvA4kjgdrN1Ja', '', '2027-02-06 02:00:00+00'),
	('ord_hHve81xErnkTfCWt', 4, 'ready', 'usr_YzvgvA4kjgdrN1Ja', '', '2027-02-06 02:00:00+00'),
	('ord_hHve81xErnkTfCWt', 5, 'collected', 'usr_YzvgvA4kjgdrN1Ja', '', '2027-02-06 02:00:00+00'),
	('ord_t3BbPBRnuoNzsuB2', 1, 'pending_payment', 'usr_ofPj3JTWoU0A8x0M', '', '2027-02-06 02:01:00+00'),
	('ord_t3BbPBRnuoNzsuB2', 2, 'received', NULL, '', '2027-02-06 02:01:00+00'),
	('ord_wJk4KylaRXP25in9', 1, 'pending_payment', NULL, '', '2027-02-06 02:01:00+00');

INSERT INTO public.order_lines (id, order_id, "position", item_id, name, option_ids, option_names, option_prices_cents, unit_price_cents, quantity, discount_cents, gst_cents, gst_free, note, cup_name, allergens, allergens_corrected, allergy_alert, allergy_alert_erased, refunded_at) VALUES
	('lin_rydWeQaLTrvo9svf', 'ord_uYtlDvQID0MRYJ2p', 0, 'itm_Lpg3wbzH8PYlK0vK', 'Caffè latte', '{opt_94l0dj2MZrSwLPaT}', '{Oat}', '{80}', 580, 1, 0, 53, false, 'Extra hot', NULL, '{"contains": ["oats"], "mayContain": ["soy"], "undeclared": false}', false, '{}', false, NULL),
	('lin_5W2U96HVtEXjBRo9', 'ord_hHve81xErnkTfCWt', 0, 'itm_Lpg3wbzH8PYlK0vK', 'Caffè latte', '{opt_94l0dj2MZrSwLPaT}', '{Oat}', '{80}', 580, 1, 58, 47, false, 'Extra hot', NULL, '{"contains": ["oats"], "mayContain": ["soy"], "undeclared": false}', false, '{}', false, NULL),
	('lin_kYlEzKK94QnDfDkb', 'ord_t3BbPBRnuoNzsuB2', 0, 'itm_Lpg3wbzH8PYlK0vK', 'Caffè latte', '{opt_94l0dj2MZrSwLPaT}', '{Oat}', '{80}', 580, 1, 0, 53, false, 'Extra hot', NULL, '{"contains": ["oats"], "mayContain": ["soy"], "undeclared": false}', false, '{}', false, NULL),
	('lin_xSkWIEdqRvJq80Fr', 'ord_wJk4KylaRXP25in9', 0, 'itm_Lpg3wbzH8PYlK0vK', 'Caffè latte', '{opt_94l0dj2MZrSwLPaT}', '{Oat}', '{80}', 580, 1, 0, 53, false, 'Extra hot', NULL, '{"contains": ["oats"], "mayContain": ["soy"], "undeclared": false}', false, '{}', false, NULL);

INSERT INTO public.order_numbers (cafe_id, pickup_date, last_number) VALUES
	('caf_PZBApaz1wuQf46gC', '2027-01-06', 1),
	('caf_PZBApaz1wuQf46gC', '2027-02-06', 2);

INSERT INTO public.orders (id, idempotency_key, fingerprint, version, status, cafe_id, user_id, customer_name, guest_phone, group_name, ward_run_id, pickup_mode, pickup_at, pickup_date, estimated_ready_at, number, former_numbers, subtotal_cents, discount_cents, total_cents, gst_cents, credit_cents, reward_id, cancel_reason, cancel_note, no_show, created_at, paid_at, first_started_at, ready_at, held_at) VALUES
	('ord_uYtlDvQID0MRYJ2p', 'erased ord_uYtlDvQID0MRYJ2p', '', 3, 'cancelled', 'caf_PZBApaz1wuQf46gC', NULL, 'Sam', '+61412345678', NULL, NULL, 'asap', '2027-01-06 02:05:00+00', '2027-01-06', '2027-01-06 02:05:00+00', 1, '{}', 580, 0, 580, 53, 0, NULL, 'by_customer', '', false, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00', NULL, NULL, NULL),
	('ord_hHve81xErnkTfCWt', 'I1RF6IDvt29e7aseZIJ0CiGiEr9YoWhK', 'MKU2E5dpcEIKEMbivzByL5KkdmU9LVdajez978M9VV4', 5, 'collected', 'caf_PZBApaz1wuQf46gC', 'usr_ofPj3JTWoU0A8x0M', 'Lee', NULL, NULL, NULL, 'asap', '2027-02-06 02:05:00+00', '2027-02-06', '2027-02-06 02:05:00+00', 1, '{}', 580, 58, 522, 47, 200, 'rwd_29QCtQMgDlOhuRxK_1', NULL, '', false, '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00', NULL),
	('ord_t3BbPBRnuoNzsuB2', 'Rt3PQTVAGqtGwBNrmyBH2WGpfImQJQbl', 'AhQHKaii2FWYGohZmStK1eNNLg4b7Zmbj-Fy_nO5fgM', 2, 'received', 'caf_PZBApaz1wuQf46gC', 'usr_ofPj3JTWoU0A8x0M', 'Lee', NULL, NULL, NULL, 'asap', '2027-02-06 02:06:00+00', '2027-02-06', '2027-02-06 02:06:00+00', 2, '{}', 580, 0, 580, 53, 300, NULL, NULL, '', false, '2027-02-06 02:01:00+00', '2027-02-06 02:01:00+00', NULL, NULL, NULL),
	('ord_wJk4KylaRXP25in9', 'XV4uUrCn7fl9xOp5MTtMmTlBOdzn8sn4', '44iqUhi6jceP5PRoUkHu5hgCPaMXYpPJjuWvtFX5BJk', 1, 'pending_payment', 'caf_PZBApaz1wuQf46gC', NULL, 'Sam', '+61412345678', NULL, NULL, 'scheduled', '2027-02-06 04:00:00+00', '2027-02-06', '2027-02-06 04:00:00+00', NULL, '{}', 580, 0, 580, 53, 0, NULL, NULL, '', false, '2027-02-06 02:01:00+00', NULL, NULL, NULL, NULL);

INSERT INTO public.password_resets (token_hash, user_id, expires_at) VALUES
	('WGXzTV3HNDe5UvnK_DkZAZNamUi3m1U1u4cYSCPF1Ec', 'usr_ofPj3JTWoU0A8x0M', '2027-02-06 02:30:00+00');

INSERT INTO public.payments (id, purpose, method, status, order_id, user_id, idempotency_key, amount_cents, refunded_cents, saved_card_id, card_brand, card_last4, provider_ref, capture_ref, approval_url, chargeable_until, charges_sent, last_sent_at, failure, attempts, next_attempt_at, created_at, settled_at) VALUES
	('pay_XudI1vW4BJYycn0U', 'order', 'card', 'succeeded', 'ord_uYtlDvQID0MRYJ2p', NULL, NULL, 580, 580, NULL, 'Visa', '4242', 'local-charge/pay_XudI1vW4BJYycn0U', 'local-charge/pay_XudI1vW4BJYycn0U', NULL, NULL, 1, '2027-01-06 02:00:00+00', NULL, 0, '2027-01-06 02:00:20+00', '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('pay_R9aT5c4JD2z3iccz', 'topup', 'card', 'succeeded', NULL, 'usr_ofPj3JTWoU0A8x0M', 'SbpkCndk4iOu0nJuwYHLFEATUg3XXQZL', 2000, 0, NULL, 'Visa', '4242', 'local-charge/pay_R9aT5c4JD2z3iccz', 'local-charge/pay_R9aT5c4JD2z3iccz', NULL, NULL, 1, '2027-02-06 02:00:00+00', NULL, 0, '2027-02-06 02:00:20+00', '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00'),
	('pay_exEXsWRpuDeJnGuC', 'order', 'card', 'succeeded', 'ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M', NULL, 322, 0, NULL, 'Visa', '4242', 'local-charge/pay_exEXsWRpuDeJnGuC', 'local-charge/pay_exEXsWRpuDeJnGuC', NULL, NULL, 1, '2027-02-06 02:00:00+00', NULL, 0, '2027-02-06 02:00:20+00', '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00'),
	('pay_oVhkST03hM68ylOW', 'order', 'credit', 'succeeded', 'ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M', NULL, 200, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, 0, '2027-02-06 02:00:20+00', '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00'),
	('pay_1QbkafZ5ChrKWsds', 'order', 'card', 'succeeded', 'ord_t3BbPBRnuoNzsuB2', 'usr_ofPj3JTWoU0A8x0M', NULL, 280, 0, NULL, 'Visa', '4242', 'local-charge/pay_1QbkafZ5ChrKWsds', 'local-charge/pay_1QbkafZ5ChrKWsds', NULL, NULL, 1, '2027-02-06 02:01:00+00', NULL, 0, '2027-02-06 02:01:20+00', '2027-02-06 02:01:00+00', '2027-02-06 02:01:00+00'),
	('pay_F9JULSpnMrUykjpg', 'order', 'credit', 'succeeded', 'ord_t3BbPBRnuoNzsuB2', 'usr_ofPj3JTWoU0A8x0M', NULL, 300, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, 0, '2027-02-06 02:01:20+00', '2027-02-06 02:01:00+00', '2027-02-06 02:01:00+00'),
	('pay_mSmiHselOr5VXpjG', 'order', 'paypal', 'pending', 'ord_wJk4KylaRXP25in9', NULL, NULL, 580, 0, NULL, NULL, NULL, 'FEE08F8BD3CA4D308', NULL, 'http://127.0.0.1:41227/paypal-stand-in/checkoutnow?token=FEE08F8BD3CA4D308', '2027-02-06 02:16:00+00', 0, NULL, NULL, 0, '2027-02-06 02:01:20+00', '2027-02-06 02:01:00+00', NULL);

INSERT INTO public.paypal_host (singleton, host) VALUES
	(true, '127.0.0.1');

INSERT INTO public.pickup_links (order_id, link) VALUES
	('ord_t3BbPBRnuoNzsuB2', 'cvoaDH9owI9v5kxlOvIBR3pnF1o5wVr5');

INSERT INTO public.push_devices (id, address, order_id, user_id, session_id, receipt_id, receipt_due_at, created_at) VALUES
	('S7IeoydNnSjzazCHqqCqfawzN3tgAqDD9fYGHgfhNbI', '{"kind": "expo", "token": "ExpoPushToken[a]"}', NULL, 'usr_ofPj3JTWoU0A8x0M', 'ses_00o5ImRjtA8v47Ax', NULL, NULL, '2027-02-06 02:00:00+00');

INSERT INTO public.refunds (id, payment_id, order_id, amount_cents, gst_cents, reason, note, status, provider_ref, failure, attempts, next_attempt_at, created_at, settled_at) VALUES
	('ref_x9gaadcNn6Jc9IrH', 'pay_XudI1vW4BJYycn0U', 'ord_uYtlDvQID0MRYJ2p', 580, 53, 'cancelled', '', 'needs_payout', NULL, 'Too old to refund', 0, '2027-01-06 02:00:30+00', '2027-01-06 02:00:00+00', NULL);

INSERT INTO public.reward_grants (idempotency_key, fingerprint, granted) VALUES
	('bLIDd9gk4eeKzsjUbgprxEimrq2kBoPg', 'IKkSzqLuAoKLDN4biTCtxAE_lDso9aCsQpXmU76QVdg', 1),
	('liljn8oK7gIiAcisrcTkaBj93NfyvWSF', 'wsK_GDRtyRiZSws8OP_xfwdNWrTZ0nsMJoBdkaExCJo', 1);

INSERT INTO public.rewards (id, user_id, kind, value, stamps_spent, state, used_order_id, created_at, expires_at) VALUES
	('rwd_wBGwwiXJbPLD9uU8_1', 'usr_ofPj3JTWoU0A8x0M', 'free_item', 700, 0, 'available', NULL, '2027-02-06 02:00:00+00', '2027-03-08 02:00:00+00'),
	('rwd_29QCtQMgDlOhuRxK_1', 'usr_ofPj3JTWoU0A8x0M', 'percent_off', 10, 0, 'used', 'ord_hHve81xErnkTfCWt', '2027-02-06 02:00:00+00', '2027-02-13 02:00:00+00');

INSERT INTO public.saved_cards (id, user_id, provider_card_ref, brand, last4, expiry, created_at, next_attempt_at, attempts) VALUES
	('crd_OYEf0b7OC90ptTNP', 'usr_ofPj3JTWoU0A8x0M', 'local-card/sav_CLuMBnieNrc8eo6M', 'Visa', '4242', '2030-01', '2027-02-06 02:00:00+00', NULL, 0);

INSERT INTO public.second_factors (user_id, secret, last_step) VALUES
	('usr_rAQQgJYfLm1OCbjA', '6H7A3ZALTCRL6EDJQ4ADCQYD54WOB3MV', 60062640);

INSERT INTO public.sessions (id, user_id, second_factor_given, started_at, expires_at) VALUES
	('ses_R27afkyB58EfKyJV', 'usr_YzvgvA4kjgdrN1Ja', false, '2027-02-06 02:00:00+00', '2027-03-08 02:00:00+00'),
	('ses_00o5ImRjtA8v47Ax', 'usr_ofPj3JTWoU0A8x0M', false, '2027-02-06 02:00:00+00', '2027-03-08 02:00:00+00'),
	('ses_9NR18uUEowlmE8LA', 'usr_rAQQgJYfLm1OCbjA', true, '2027-02-06 02:00:00+00', '2027-03-08 02:00:00+00');

INSERT INTO public.site (singleton, mode, signing_key, version, name, legal_name, abn, contact, time_zone, privacy_notice, top_up_amounts_cents, balance_cap_cents, reward_rules) VALUES
	(true, 'demo', 'ZWI647xWSAoQBR8aZxGpJBDYgofefk5LxYaH4zgHkaVGzZ397RUD2eUfHj1FT4Es', 1, 'Hospital Cafes', '', '', '', 'Australia/Perth', '', '{1000,2000,5000,2000}', 50000, '{"prize": {"kind": "free_item", "value": 0}, "validDays": 30, "stampsPerReward": 10, "stampMinimumCents": 400}');

INSERT INTO public.slot_holds (idempotency_key, person, address, expires_at) VALUES
	('XV4uUrCn7fl9xOp5MTtMmTlBOdzn8sn4', 'omJhouSVKd7Op_Z6slrsl-SGLzrQxkoSzOVwtVokTTc', 'EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA', '2027-02-06 02:16:00+00');

INSERT INTO public.stamps (order_id, user_id) VALUES
	('ord_hHve81xErnkTfCWt', 'usr_ofPj3JTWoU0A8x0M'),
	('ord_t3BbPBRnuoNzsuB2', 'usr_ofPj3JTWoU0A8x0M');

INSERT INTO public.users (id, email, display_name, password_hash, role, staff_cafe_id, balance_cents, stamps, auto_top_up_cents, auto_top_up_card_id, auto_top_up_consented_at, created_at, deleted_at, payout_contact) VALUES
	('usr_jNHNQ7gDl6bMhXYJ', 'kfuqngt0kzliejg8qz5tx7ivzivvjwqy@example.com', 'Lee', '$argon2id$v=19$m=8,t=1,p=1$lXiiQg2jaINR0SlXxtSQyQ$685eXTV39eWCpSE6Huc+k4SrdGn0eYOYqZZvhBlGySM', 'admin', NULL, 0, 0, NULL, NULL, NULL, '2027-01-06 02:00:00+00', NULL, NULL),
	('usr_rAQQgJYfLm1OCbjA', 'ewih0dxjo6nx0rbrorxuskvgc1ddztqe@example.com', 'Lee', '$argon2id$v=19$m=8,t=1,p=1$lXiiQg2jaINR0SlXxtSQyQ$685eXTV39eWCpSE6Huc+k4SrdGn0eYOYqZZvhBlGySM', 'admin', NULL, 0, 0, NULL, NULL, NULL, '2027-02-06 02:00:00+00', NULL, NULL),
	('usr_YzvgvA4kjgdrN1Ja', 'duq7dw7qfvhhdphu4lbnjk6c9aodehqu@example.com', 'Lee', '$argon2id$v=19$m=8,t=1,p=1$lXiiQg2jaINR0SlXxtSQyQ$685eXTV39eWCpSE6Huc+k4SrdGn0eYOYqZZvhBlGySM', 'staff', 'caf_PZBApaz1wuQf46gC', 0, 0, NULL, NULL, NULL, '2027-02-06 02:00:00+00', NULL, NULL),
	('usr_ofPj3JTWoU0A8x0M', '7omizi3pbsuq33s8okbhy1t9vxpwoupy@example.com', 'Lee', '$argon2id$v=19$m=8,t=1,p=1$lXiiQg2jaINR0SlXxtSQyQ$685eXTV39eWCpSE6Huc+k4SrdGn0eYOYqZZvhBlGySM', 'customer', NULL, 1500, 2, 2000, 'crd_OYEf0b7OC90ptTNP', '2027-02-06 02:00:00+00', '2027-02-06 02:00:00+00', NULL, NULL);

INSERT INTO public.usuals (id, user_id, cafe_id, "position", name, lines) VALUES
	('usl_b0ONhgJQ0jP22oYi', 'usr_ofPj3JTWoU0A8x0M', 'caf_PZBApaz1wuQf46gC', 1, 'Morning', '[{"name": "Caffè latte", "note": "Extra hot", "itemId": "itm_Lpg3wbzH8PYlK0vK", "quantity": 1, "optionIds": ["opt_94l0dj2MZrSwLPaT"], "optionNames": ["Oat"], "allergyAlert": [], "allergyAlertErased": false}]');

INSERT INTO public.ward_run_lines (run_id, id, "position", author, cup_name, item_id, name, option_ids, option_names, quantity, note, allergy_alert) VALUES
	('run_mUcvKF35MFXMNWhY', 'first', 1, 'gQ7A6IRjdBnYGOFronqy7F0OE7ZzYYesDp-S0xgIAJ4', 'Sam', 'itm_Lpg3wbzH8PYlK0vK', 'Caffè latte', '{opt_94l0dj2MZrSwLPaT}', '{Oat}', 1, 'Extra hot', '{}');

INSERT INTO public.ward_runs (id, link, host_id, cafe_id, name, version, order_id, created_at, closes_at) VALUES
	('run_mUcvKF35MFXMNWhY', 'faoJz1NaIuejO1rQgYwD8mZGceTyDSHg', 'usr_ofPj3JTWoU0A8x0M', 'caf_PZBApaz1wuQf46gC', 'Ward 5B', 2, NULL, '2027-02-06 02:01:00+00', '2027-02-06 06:01:00+00');

SELECT pg_catalog.setval('public.audit_entries_id_seq', 8, true);

SELECT pg_catalog.setval('public.ledger_entries_id_seq', 3, true);

SELECT pg_catalog.setval('public.notifications_position_seq', 7, true);

ALTER TABLE ONLY public.attempt_counts
    ADD CONSTRAINT attempt_counts_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_pkey PRIMARY KEY (cafe_id);

ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.cafes
    ADD CONSTRAINT cafes_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.contacts_kept
    ADD CONSTRAINT contacts_kept_pkey PRIMARY KEY (order_id);

ALTER TABLE ONLY public.erasure_marks
    ADD CONSTRAINT erasure_marks_pkey PRIMARY KEY (cafe_id);

ALTER TABLE ONLY public.gateway_books
    ADD CONSTRAINT gateway_books_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_email_key UNIQUE (email);

ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_token_hash_key UNIQUE (token_hash);

ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);

ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.option_groups
    ADD CONSTRAINT option_groups_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.options
    ADD CONSTRAINT options_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_pkey PRIMARY KEY (order_id, version);

ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_pkey PRIMARY KEY (order_id, id);

ALTER TABLE ONLY public.order_numbers
    ADD CONSTRAINT order_numbers_pkey PRIMARY KEY (cafe_id, pickup_date);

ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_cafe_id_pickup_date_number_key UNIQUE (cafe_id, pickup_date, number);

ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_idempotency_key_key UNIQUE (idempotency_key);

ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT password_resets_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.paypal_host
    ADD CONSTRAINT paypal_host_pkey PRIMARY KEY (singleton);

ALTER TABLE ONLY public.pickup_links
    ADD CONSTRAINT pickup_links_link_key UNIQUE (link);

ALTER TABLE ONLY public.pickup_links
    ADD CONSTRAINT pickup_links_pkey PRIMARY KEY (order_id);

ALTER TABLE ONLY public.push_devices
    ADD CONSTRAINT push_devices_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.reward_grants
    ADD CONSTRAINT reward_grants_pkey PRIMARY KEY (idempotency_key);

ALTER TABLE ONLY public.rewards
    ADD CONSTRAINT rewards_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.rewards
    ADD CONSTRAINT rewards_used_order_id_key UNIQUE (used_order_id);

ALTER TABLE ONLY public.saved_cards
    ADD CONSTRAINT saved_cards_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.second_factors
    ADD CONSTRAINT second_factors_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.site
    ADD CONSTRAINT site_pkey PRIMARY KEY (singleton);

ALTER TABLE ONLY public.slot_holds
    ADD CONSTRAINT slot_holds_pkey PRIMARY KEY (idempotency_key);

ALTER TABLE ONLY public.stamps
    ADD CONSTRAINT stamps_pkey PRIMARY KEY (order_id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.usuals
    ADD CONSTRAINT usuals_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.ward_run_lines
    ADD CONSTRAINT ward_run_lines_pkey PRIMARY KEY (run_id, id);

ALTER TABLE ONLY public.ward_runs
    ADD CONSTRAINT ward_runs_link_key UNIQUE (link);

ALTER TABLE ONLY public.ward_runs
    ADD CONSTRAINT ward_runs_pkey PRIMARY KEY (id);

CREATE INDEX attempt_counts_blocked ON public.attempt_counts USING btree (resets_at) WHERE blocked;

CREATE INDEX audit_entries_area_id_idx ON public.audit_entries USING btree (area, id);

CREATE INDEX categories_cafe_id_idx ON public.categories USING btree (cafe_id);

CREATE UNIQUE INDEX ledger_entries_ref_id_reason_idx ON public.ledger_entries USING btree (ref_id, reason) WHERE (reason <> 'refund'::text);

CREATE INDEX ledger_entries_user_id_id_idx ON public.ledger_entries USING btree (user_id, id);

CREATE INDEX menu_items_cafe_id_idx ON public.menu_items USING btree (cafe_id);

CREATE INDEX notifications_next_attempt_at_idx ON public.notifications USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);

CREATE INDEX notifications_order_id_idx ON public.notifications USING btree (order_id);

CREATE INDEX notifications_user_id_position_idx ON public.notifications USING btree (user_id, "position") WHERE (user_id IS NOT NULL);

CREATE UNIQUE INDEX one_auto_top_up_at_a_time ON public.payments USING btree (user_id) WHERE ((purpose = 'auto_topup'::text) AND (status = 'pending'::text));

CREATE UNIQUE INDEX one_live_order_a_run ON public.orders USING btree (ward_run_id) WHERE ((ward_run_id IS NOT NULL) AND (status <> 'cancelled'::text));

CREATE INDEX option_groups_cafe_id_idx ON public.option_groups USING btree (cafe_id);

CREATE INDEX options_group_id_idx ON public.options USING btree (group_id);

CREATE INDEX order_events_cancelled ON public.order_events USING btree (at) WHERE (status = 'cancelled'::text);

CREATE INDEX orders_by_run ON public.orders USING btree (ward_run_id) WHERE (ward_run_id IS NOT NULL);

CREATE INDEX orders_by_user ON public.orders USING btree (user_id, created_at, id) WHERE (user_id IS NOT NULL);

CREATE INDEX orders_open ON public.orders USING btree (cafe_id, status, pickup_at) INCLUDE (pickup_mode) WHERE (status = ANY (ARRAY['received'::text, 'preparing'::text, 'ready'::text]));

CREATE INDEX orders_unpaid ON public.orders USING btree (cafe_id, pickup_at) WHERE (status = 'pending_payment'::text);

CREATE INDEX password_resets_user_id_idx ON public.password_resets USING btree (user_id);

CREATE INDEX payments_due ON public.payments USING btree (next_attempt_at) WHERE (status = 'pending'::text);

CREATE INDEX payments_order_id_idx ON public.payments USING btree (order_id);

CREATE INDEX payments_settled ON public.payments USING btree (settled_at) WHERE (status = 'succeeded'::text);

CREATE INDEX payments_user_id_created_at_idx ON public.payments USING btree (user_id, created_at) WHERE (user_id IS NOT NULL);

CREATE UNIQUE INDEX payments_user_id_idempotency_key_idx ON public.payments USING btree (user_id, idempotency_key) WHERE (idempotency_key IS NOT NULL);

CREATE INDEX push_devices_order_id_idx ON public.push_devices USING btree (order_id);

CREATE INDEX push_devices_session_id_idx ON public.push_devices USING btree (session_id);

CREATE INDEX push_devices_user_id_idx ON public.push_devices USING btree (user_id);

CREATE INDEX refunds_open ON public.refunds USING btree (next_attempt_at) WHERE (status = ANY (ARRAY['pending'::text, 'needs_payout'::text]));

CREATE INDEX refunds_order_id_idx ON public.refunds USING btree (order_id);

CREATE INDEX refunds_payment_id_idx ON public.refunds USING btree (payment_id);

CREATE INDEX rewards_expires_at_idx ON public.rewards USING btree (expires_at) WHERE (state = 'available'::text);

CREATE INDEX rewards_user_id_idx ON public.rewards USING btree (user_id);

CREATE INDEX saved_cards_next_attempt_at_idx ON public.saved_cards USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);

CREATE INDEX saved_cards_user_id_idx ON public.saved_cards USING btree (user_id);

CREATE INDEX sessions_expires_at_idx ON public.sessions USING btree (expires_at);

CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);

CREATE INDEX slot_holds_address_idx ON public.slot_holds USING btree (address);

CREATE INDEX slot_holds_person_idx ON public.slot_holds USING btree (person);

CREATE INDEX users_newest ON public.users USING btree (created_at, id);

CREATE INDEX users_owed ON public.users USING btree (id) WHERE ((deleted_at IS NOT NULL) AND (((balance_cents)::integer > 0) OR (payout_contact IS NOT NULL)));

CREATE INDEX users_team ON public.users USING btree (role) WHERE (role <> 'customer'::text);

CREATE INDEX usuals_user_id_idx ON public.usuals USING btree (user_id);

CREATE INDEX ward_runs_created_at_idx ON public.ward_runs USING btree (created_at);

CREATE INDEX ward_runs_host_id_created_at_idx ON public.ward_runs USING btree (host_id, created_at);

CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.ledger_entries FOR EACH ROW EXECUTE FUNCTION public.refuse_outside_ledger();

CREATE TRIGGER apply BEFORE INSERT ON public.ledger_entries FOR EACH ROW EXECUTE FUNCTION public.apply_ledger_entry();

CREATE TRIGGER ledger_only BEFORE UPDATE OF balance_cents ON public.users FOR EACH ROW WHEN ((pg_trigger_depth() = 0)) EXECUTE FUNCTION public.refuse_outside_ledger();

ALTER TABLE ONLY public.attendance
    ADD CONSTRAINT attendance_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.contacts_kept
    ADD CONSTRAINT contacts_kept_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.erasure_marks
    ADD CONSTRAINT erasure_marks_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_invited_by_fkey FOREIGN KEY (invited_by) REFERENCES public.users(id);

ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_staff_cafe_id_fkey FOREIGN KEY (staff_cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_category_id_fkey FOREIGN KEY (category_id) REFERENCES public.categories(id);

ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_image_id_fkey FOREIGN KEY (image_id) REFERENCES public.images(id);

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.option_groups
    ADD CONSTRAINT option_groups_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.options
    ADD CONSTRAINT options_group_id_fkey FOREIGN KEY (group_id) REFERENCES public.option_groups(id);

ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.order_events
    ADD CONSTRAINT order_events_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.order_numbers
    ADD CONSTRAINT order_numbers_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_ward_run_id_fkey FOREIGN KEY (ward_run_id) REFERENCES public.ward_runs(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT password_resets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.pickup_links
    ADD CONSTRAINT pickup_links_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.push_devices
    ADD CONSTRAINT push_devices_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.push_devices
    ADD CONSTRAINT push_devices_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.push_devices
    ADD CONSTRAINT push_devices_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);

ALTER TABLE ONLY public.rewards
    ADD CONSTRAINT rewards_used_order_id_fkey FOREIGN KEY (used_order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.rewards
    ADD CONSTRAINT rewards_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.saved_cards
    ADD CONSTRAINT saved_cards_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.second_factors
    ADD CONSTRAINT second_factors_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.stamps
    ADD CONSTRAINT stamps_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);

ALTER TABLE ONLY public.stamps
    ADD CONSTRAINT stamps_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auto_top_up_card_id_fkey FOREIGN KEY (auto_top_up_card_id) REFERENCES public.saved_cards(id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_staff_cafe_id_fkey FOREIGN KEY (staff_cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.usuals
    ADD CONSTRAINT usuals_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.usuals
    ADD CONSTRAINT usuals_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.ward_run_lines
    ADD CONSTRAINT ward_run_lines_run_id_fkey FOREIGN KEY (run_id) REFERENCES public.ward_runs(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.ward_runs
    ADD CONSTRAINT ward_runs_cafe_id_fkey FOREIGN KEY (cafe_id) REFERENCES public.cafes(id);

ALTER TABLE ONLY public.ward_runs
    ADD CONSTRAINT ward_runs_host_id_fkey FOREIGN KEY (host_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.ward_runs
    ADD CONSTRAINT ward_runs_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
