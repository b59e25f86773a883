create table vehicles (
  id           uuid primary key default gen_random_uuid(),
  user_id      uuid not null references users,
  plate        text not null check (plate ~ '^[A-Z0-9]{2,10}$'),
  description  text,
  photo        bytea,
  photo_id     uuid,
  last_used_at timestamptz,
  position     bigint generated always as identity,
  constraint one_plate_each unique (user_id, plate),
  check ((photo is null) = (photo_id is null))
);
