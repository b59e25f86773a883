create table parking_sessions (
  -- The start request's Idempotency-Key.
  id                uuid primary key,
  user_id           uuid not null references users,
  vehicle_id        uuid references vehicles on delete set null,
  card_id           uuid references payment_cards,
  note              text,

  -- Copied at the start, so that no later edit or import changes a session.
  plate_snapshot    text not null,
  zone_code         text not null,
  zone_name         text not null,
  zone_type         text not null,
  operator_id       text not null,
  lat               double precision not null,
  lon               double precision not null,
  tariff            jsonb not null,
  max_stay_min      int not null,

  state             text not null check (state in ('pending', 'active', 'ended', 'expired', 'failed')),
  start_at          timestamptz not null,
  end_at            timestamptz not null,
  ended_early_at    timestamptz,

  registry_ref      text,
  -- The revision that the registry should hold, and the newest that it has answered.
  registry_wanted   int not null default 0,
  registry_answered int not null default 0,
  -- Set while the registry holds more time than was paid for, because it refused a correction.
  registry_refusal  text,

  -- When the session last moved on, and when the sweeper should next look at it.
  changed_at        timestamptz not null,
  due_at            timestamptz,

  check (end_at - start_at between interval '15 min' and max_stay_min * interval '1 min'),
  check ((state = 'ended') = (ended_early_at is not null)),
  check (state in ('pending', 'failed') or registry_ref is not null),
  check (state not in ('pending', 'active') or due_at is not null),
  check (registry_answered = registry_wanted or due_at is not null)
);
create unique index one_live_session on parking_sessions (user_id, plate_snapshot, zone_code)
  where state in ('pending', 'active');
create index sessions_due on parking_sessions (due_at) where due_at is not null;
-- History is filtered within this index, so a rare plate or day costs no walk through the table.
create index sessions_of_user on parking_sessions (user_id, start_at, id)
  include (state, end_at, ended_early_at, plate_snapshot);
create index sessions_of_vehicle on parking_sessions (vehicle_id);
create index refused_corrections on parking_sessions (id) where registry_refusal is not null;

create table payments (
  -- The key sent to the gateway. For a purchase it is also the request's Idempotency-Key.
  id             uuid primary key,
  position       bigint generated always as identity,
  user_id        uuid not null references users,
  -- A declined start leaves no session. Its payment stays to answer repeats of the request.
  session_id     uuid references parking_sessions on delete set null,
  type           text not null check (type in ('charge', 'extension', 'refund')),
  amount_minor   int not null check (amount_minor >= 0),
  card_id        uuid references payment_cards,
  status         text not null check (status in ('pending', 'succeeded', 'failed')),
  provider_ref   text,
  failure_reason text,
  created_at     timestamptz not null,
  settled_at     timestamptz,

  -- Purchases only.
  covers_from    timestamptz,
  minutes        int check (minutes > 0 and minutes % 15 = 0),
  request_hash   text,
  deadline_at    timestamptz,
  return_url     text,
  approval_url   text,
  outcome        text check (outcome in ('open', 'applied', 'void')),
  void_cause     text check (void_cause in ('declined', 'registryRefused', 'timedOut', 'cancelled')),

  -- Refunds only. The parent's amount is repeated so that a check can cap the refund.
  parent_id      uuid,
  parent_minor   int,

  unique (id, session_id, amount_minor),
  foreign key (parent_id, session_id, parent_minor) references payments (id, session_id, amount_minor),
  check ((card_id is null) = (amount_minor = 0)),
  check ((settled_at is null) = (status = 'pending')),
  check (num_nonnulls(covers_from, minutes, request_hash, deadline_at, outcome)
         = case type when 'refund' then 0 else 5 end),
  check (num_nonnulls(parent_id, parent_minor) = case type when 'refund' then 2 else 0 end),
  check (type <> 'refund' or amount_minor between 1 and parent_minor),
  check (outcome <> 'applied' or status = 'succeeded'),
  check ((outcome = 'void') = (void_cause is not null)),
  check (session_id is not null or (type = 'charge' and status = 'failed'))
);
create index payments_of_session on payments (session_id);
create unique index one_open_purchase on payments (session_id) where outcome = 'open';
create unique index one_refund_each on payments (parent_id)
  where type = 'refund' and status <> 'failed';
create index declines_of_user on payments (user_id, created_at) where void_cause = 'declined';
create index unsettled_payments on payments (session_id)
  where status = 'pending' or (type = 'refund' and status = 'failed');

create table notifications (
  session_id uuid not null references parking_sessions,
  kind       text not null check (kind in ('expiry', 'ended')),
  id         uuid not null default gen_random_uuid(),
  send_at    timestamptz not null,
  primary key (session_id, kind)
);
