-- An address can have several live codes, which share one count of tries.
alter table sign_in_codes drop constraint sign_in_codes_pkey, add primary key (address_hmac, code_hmac);

-- Both are null for a sign-in from 1.0.
alter table sessions add column device_name text, add column created_at timestamptz(3);

-- The account's last use, to the day. It outlives the sessions.
alter table identities add column last_used_at timestamptz(3);

-- 1.0 kept a session for 90 days from its last use.
update identities i
set last_used_at = greatest(
  (select created_at from users where id = i.user_id),
  (select max(expires_at) - interval '90 days' from sessions where user_id = i.user_id),
  (select max(created_at) from service_requests where trucker_id = i.user_id)
);
