-- The whole timetable as one packed value, which each server process unpacks into memory.
create table timetable (
  only_row boolean primary key default true check (only_row),
  format   int not null,
  content  bytea not null
);

-- It arrives compressed.
alter table timetable alter column content set storage external;
