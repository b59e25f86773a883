import type { Invoice, InvoiceQuery } from "@orloj/common";
import type { Sql } from "../db/database";

export interface InvoiceRow extends Omit<Invoice, "issuedAt" | "sentAt" | "pdfUrl"> {
  issuedAt: Date;
  sentAt: Date | null;
}

export interface OwnedInvoice {
  userId: string;
  invoiceId: string;
}

const OF_USER = `
  select i.id, i.number, i.kind, i.particulars->>'originalNumber' as "originalNumber",
         i.payment_id as "paymentId", i.session_id as "sessionId", i.card_id as "cardId",
         i.particulars->>'cardLast4' as "cardLast4", i.particulars->>'plate' as plate,
         i.particulars->>'zoneCode' as "zoneCode", i.amount_minor as "amountMinor",
         i.vat_minor as "vatMinor", i.issued_at as "issuedAt", i.email, i.sent_at as "sentAt",
         c.invoice_email as "resendTo"
    from invoices i
    join payment_cards c on c.id = i.card_id
   where i.user_id = $1`;

// With no cursor, the page starts above every row.
const PAGE = `
  and (i.issued_at, i.position) < (
    select issued_at, position from invoices where id = $2 and user_id = $1
    union all select 'infinity', 0 where $2::uuid is null
  )
  order by i.issued_at desc, i.position desc
  limit $3`;

/** Documents as their owner sees them, with the state of their delivery. */
export class InvoiceRepository {
  /** Newest first. Without a limit, all of them. */
  list(sql: Sql, query: InvoiceQuery & { userId: string }): Promise<InvoiceRow[]> {
    const { userId, before, limit, sessionId } = query;
    return sessionId
      ? sql.rows(`${OF_USER} and i.session_id = $4 ${PAGE}`, [userId, before, limit, sessionId])
      : sql.rows(`${OF_USER} ${PAGE}`, [userId, before, limit]);
  }

  findOwned(sql: Sql, { userId, invoiceId }: OwnedInvoice): Promise<InvoiceRow | undefined> {
    return sql.first(`${OF_USER} and i.id = $2`, [userId, invoiceId]);
  }

  async markSent(sql: Sql, sent: { invoiceId: string; to: string; at: Date }): Promise<void> {
    await sql.run("update invoices set sent_at = $3 where id = $1 and email = $2", [
      sent.invoiceId,
      sent.to,
      sent.at,
    ]);
  }

  async forgetAddresses(sql: Sql, userId: string): Promise<void> {
    await sql.run("update invoices set email = null where user_id = $1", [userId]);
  }
}
