-- The first request of a series that was posted again. At most one of a series is active.
alter table service_requests add column repost_of uuid references service_requests;
create index on service_requests (repost_of) where repost_of is not null;

-- How often the data of someone that this user dealt with has been erased. It is not a column of
-- users, so that a deletion takes no lock on another account.
create table erasure_counts (
  user_id uuid primary key references users,
  erasure_count integer not null
);
