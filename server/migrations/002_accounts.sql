create table users (
  id              uuid primary key default gen_random_uuid(),
  email           text unique,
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
