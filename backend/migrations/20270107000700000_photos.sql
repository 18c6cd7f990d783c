create type photo_kind as enum ('request', 'completion', 'chat');

create table request_photos (
  id uuid primary key,
  -- No foreign key: a staged photo arrives before its request does.
  request_id uuid not null,
  storage_key text not null unique,
  uploaded_by uuid not null references users,
  kind photo_kind not null,
  staged boolean not null default false check (kind = 'request' or not staged),
  -- Its place among the photos that the request was posted with.
  position integer,
  width integer not null,
  height integer not null,
  body_hash bytea,
  created_at timestamptz(3) not null
);
create index photos_by_request on request_photos (request_id, kind);
create index photos_by_uploader on request_photos (uploaded_by, staged);
create index staged_photos_by_age on request_photos (created_at) where staged;

-- Files that no photo owns: those still being written, and those whose photo is gone.
create table loose_photo_files (
  storage_key text primary key,
  remove_after timestamptz(3) not null default '-infinity'
);
create index loose_photo_files_by_age on loose_photo_files (remove_after);

create function release_photo_file() returns trigger language plpgsql as $$
begin
  insert into loose_photo_files (storage_key) values (old.storage_key);
  return null;
end
$$;

create trigger release_photo_file after delete on request_photos
  for each row execute function release_photo_file();
