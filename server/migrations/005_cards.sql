-- A deleted card keeps its row, so that history can still show its last four digits.
create table payment_cards (
  id            uuid primary key,
  user_id       uuid not null references users,
  kind          text not null check (kind in ('card', 'fleet')),
  provider_ref  text not null,
  last4         text not null,
  label         text not null,
  purpose       text not null check (purpose in ('private', 'business')),
  invoice_email text not null,
  -- {name, address, ico, dic?}
  company       jsonb check (company is null or purpose = 'business'),
  created_at    timestamptz not null,
  deleted_at    timestamptz
);
create index cards_of_user on payment_cards (user_id);

-- A bank card's details wait here while its number is typed on the gateway's page.
-- The card then takes the entry's id, so finishing twice can't make two.
create table card_entries (
  id         uuid primary key,
  user_id    uuid not null references users,
  details    jsonb not null,
  created_at timestamptz not null
);
