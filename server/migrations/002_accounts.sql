-- A deleted account keeps an emptied row, to which its payments and tax documents still point.
create table users (
  id              uuid primary key default gen_random_uuid(),
  email           text unique,
  email_proven_at timestamptz,
  password_hash   text,
  locale          text not null check (locale in ('cs', 'en')),
  notify_expiry   boolean not null default true,
  expiry_lead_min int not null default 10 check (expiry_lead_min in (5, 10, 15)),
  notify_ended    boolean not null default true,
  notify_arrival  boolean not null default false,
  created_at      timestamptz not null,
  deleted_at      timestamptz,
  check ((email is null) = (deleted_at is not null))
);

-- One row for each device that is signed in. Its tokens die with it.
create table sign_ins (
  id             uuid primary key default gen_random_uuid(),
  user_id        uuid not null references users,
  last_used_hash bytea
);
create index sign_ins_of_user on sign_ins (user_id);

create table refresh_tokens (
  hash        bytea primary key,
  sign_in_id  uuid not null references sign_ins on delete cascade,
  parent_hash bytea,
  expires_at  timestamptz not null
);
create index refresh_tokens_of_sign_in on refresh_tokens (sign_in_id);
create index refresh_tokens_by_expiry on refresh_tokens (expires_at);

-- Keyed by address and not by user, since a link may be the start of an account.
create table sign_in_links (
  hash       bytea primary key,
  email      text not null,
  purpose    text not null check (purpose in ('signIn', 'resetPassword')),
  locale     text not null check (locale in ('cs', 'en')),
  expires_at timestamptz not null
);
create index sign_in_links_of_email on sign_in_links (email);
