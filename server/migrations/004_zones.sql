-- Street zones and car parks. Each import replaces the rows of its own dataset.
create table zones (
  code         text primary key,
  dataset      text not null,
  type         text not null check (type in ('residential', 'mixed', 'visitor', 'pr', 'mall')),
  name         text not null,
  polygon      json not null,
  lat          double precision not null,
  lon          double precision not null,
  tariff       json, -- null where the price is unknown
  max_stay_min int not null check (max_stay_min >= 15),
  spaces       int,
  operator_id  text not null
);

create unique index one_zone_per_code on zones (lower(code));
