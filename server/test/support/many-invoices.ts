/** Fills a month far faster than paying could: copies of an invoice, each with its own payment. */
export const copyInvoice = (db, invoiceId, copies) =>
  db.run(
    `with copied as (
       insert into payments overriding user value
       select copy.*
         from invoices i
         join payments p on p.id = i.payment_id
        cross join (select gen_random_uuid() as id from generate_series(1, $2)) fresh
        cross join jsonb_populate_record(p, to_jsonb(fresh)) copy
        where i.id = $1
       returning id, id as payment_id, id as number
     )
     insert into invoices overriding user value
     select copy.*
       from invoices i, copied, jsonb_populate_record(i, to_jsonb(copied)) copy
      where i.id = $1`,
    [invoiceId, copies],
  );
