-- The shape that rate-limiter-flexible expects.
create table attempt_limits (
  key    varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- One row for each kind of imported city data. Server processes reload when the version rises.
create table datasets (
  kind        text primary key,
  version     int not null,
  checksum    text not null,
  imported_at timestamptz not null
);

-- How each live feed last fared, for the operator.
create table feed_polls (
  name         text primary key,
  polled_at    timestamptz not null,
  succeeded_at timestamptz,
  failure      text
);
