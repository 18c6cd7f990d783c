create table chat_channels (
  request_id uuid primary key references service_requests,
  channel_id text not null default gen_random_uuid(),
  last_seq integer not null,
  trucker_read_seq integer not null default 0,
  provider_read_seq integer not null default 0
);

create table messages (
  id uuid primary key,
  request_id uuid not null references chat_channels,
  -- 1, 2, 3 ... within a thread, in the order of commit, so a reader can tell what it lacks.
  seq integer not null,
  sender_id uuid not null references users,
  -- Both are null once the sender has deleted their account.
  text text,
  image_key text,
  body_hash bytea,
  created_at timestamptz(3) not null,
  unique (request_id, seq),
  constraint text_or_image check (text is null or image_key is null)
);
