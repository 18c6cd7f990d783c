-- Calls that were under way when an account was deleted can still write, so it is erased twice.
alter table users add column erase_again_at timestamptz(3);
create index users_to_erase_again on users (erase_again_at) where erase_again_at is not null;

create index quotes_by_provider on quotes (provider_id);
