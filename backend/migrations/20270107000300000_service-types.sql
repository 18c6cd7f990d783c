create table service_types (
  code text primary key,
  label text not null,
  icon text not null,
  active boolean not null default true,
  position integer generated always as identity
);

insert into service_types (code, label, icon) values
  ('towing', 'Towing', 'truck'),
  ('mechanical', 'Mechanical repair', 'wrench'),
  ('tire', 'Tire service', 'disc-3'),
  ('wash', 'Truck wash', 'droplets'),
  ('hose', 'Hose repair', 'cable'),
  ('other', 'Other', 'life-buoy');
