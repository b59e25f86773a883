-- A sequence would leave gaps after a rollback. This row's lock lasts until the payment commits.
create table invoice_counters (
  year   int primary key,
  issued int not null
);

-- Invoices and credit notes. They outlive the account, as tax law requires.
create table invoices (
  id           uuid primary key,
  position     bigint generated always as identity,
  number       text not null unique,
  kind         text not null check (kind in ('invoice', 'creditNote')),
  payment_id   uuid not null unique references payments,
  -- The payment's own, repeated for looking documents up.
  user_id      uuid not null,
  session_id   uuid not null,
  card_id      uuid not null,

  issued_at    timestamptz not null,
  amount_minor int not null check (amount_minor > 0),
  -- Null where the supply is not subject to VAT.
  vat_rate     int,
  vat_minor    int not null check (vat_minor between 0 and amount_minor),
  -- The rest of what is printed.
  particulars  jsonb not null,

  -- Delivery, which is no part of the document. The address is erased with the account.
  email        text,
  sent_at      timestamptz
);
create index invoices_of_user on invoices (user_id, issued_at, position);
create index invoices_of_session on invoices (session_id);

create table invoice_files (
  invoice_id uuid primary key references invoices,
  pdf        bytea not null
);
-- A PDF is compressed already.
alter table invoice_files alter column pdf set storage external;

create function refuse_document_change() returns trigger language plpgsql as $$
begin
  raise exception 'An issued document never changes';
end $$;

create trigger only_delivery_changes before update on invoices for each row
  when (to_jsonb(new) - 'email' - 'sent_at' <> to_jsonb(old) - 'email' - 'sent_at'
        or (new.email is not null and new.email is distinct from old.email))
  execute function refuse_document_change();
create trigger never_removed before delete or truncate on invoices
  execute function refuse_document_change();
create trigger never_changed before update or delete or truncate on invoice_files
  execute function refuse_document_change();
