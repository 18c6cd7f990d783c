create table service_types (
  code text primary key,
  label text not null,
  short_label text not null,
  icon text not null,
  hint text not null,
  -- Its place in the row on Home, if it has one.
  shortcut integer,
  -- json keeps fields in the order they were written, for the operator who reads them back.
  questions json not null,
  presets json not null,
  active boolean not null default true,
  -- Once an operator has saved a type, a release no longer updates it.
  edited boolean not null default false,
  position integer generated always as identity
);
