create table places (
  name     text not null,
  name_en  text,
  kind     text not null,
  lat      double precision not null,
  lon      double precision not null,
  district text,
  min_zoom int -- lower is more prominent
);

-- One row for each street in each district, so that a server starts without reading every house.
create table street_addresses (
  street   text not null,
  district text,
  houses   json not null -- [[number, lat, lon], …]
);
