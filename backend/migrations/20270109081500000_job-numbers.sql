-- A request takes its number when it is posted. One that has a receipt keeps the receipt's.
alter table service_requests add column number bigint;

update service_requests r set number = numbered.number
from (
  select id, coalesce(
    receipt.number,
    (select coalesce(max(number), 100000) from receipts)
      + row_number() over (partition by receipt.number is null order by created_at, id)
  ) as number
  from service_requests left join receipts receipt on receipt.request_id = id
) numbered
where numbered.id = r.id;

alter table service_requests
  alter column number set not null,
  alter column number add generated always as identity,
  add unique (number);
select setval(pg_get_serial_sequence('service_requests', 'number'), coalesce(max(number), 100000))
from service_requests;

alter table receipts drop column number;
