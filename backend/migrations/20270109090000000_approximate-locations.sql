alter table service_requests add column location_approximate boolean not null default false;

create index exits_by_highway on highway_exits (highway, number);
