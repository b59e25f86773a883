import type { CardKind, Company, Locale, PaymentType } from "@orloj/common";
import type { Sql } from "../db/database";
import type { StoredDocument, TaxDocument } from "../documents/tax-document";

/** The invoice that a refund corrects. */
export interface Original extends Pick<TaxDocument, "number" | "vatRate" | "particulars"> {
  wasGranted: boolean;
}

/** A succeeded payment, with all that its document copies. */
export interface SettledPayment {
  type: PaymentType;
  amountMinor: number;
  settledAt: Date;
  coversFrom: Date;
  minutes: number;
  locale: Locale;
  email: string;
  plate: string;
  zoneCode: string;
  zoneName: string;
  operatorId: string;
  endedEarlyAt: Date | null;
  cardKind: CardKind;
  cardLast4: string;
  company: Company | null;
  original: Original | null;
}

interface NewDocument extends Omit<StoredDocument, "number"> {
  paymentId: string;
  year: number;
  email: string;
}

/** Selects a `StoredDocument` from `invoices i`. */
export const DOCUMENT_COLUMNS = `
  i.id, i.number, i.kind, i.issued_at as "issuedAt", i.amount_minor as "amountMinor",
  i.vat_rate as "vatRate", i.vat_minor as "vatMinor", i.particulars`;

/** Writes documents and their PDFs, each once. */
export class DocumentRepository {
  settledPayment(sql: Sql, paymentId: string): Promise<SettledPayment> {
    return sql.one(
      `select p.type, p.amount_minor as "amountMinor", p.settled_at as "settledAt",
              purchase.covers_from as "coversFrom", purchase.minutes, u.locale,
              coalesce(o.email, c.invoice_email) as email,
              s.plate_snapshot as plate, s.zone_code as "zoneCode", s.zone_name as "zoneName",
              s.operator_id as "operatorId", s.ended_early_at as "endedEarlyAt",
              c.kind as "cardKind", c.last4 as "cardLast4", c.company,
              case when o.id is not null then json_build_object(
                'number', o.number, 'vatRate', o.vat_rate, 'particulars', o.particulars,
                'wasGranted', purchase.outcome = 'applied'
              ) end as original
         from payments p
         join payments purchase on purchase.id = coalesce(p.parent_id, p.id)
         join users u on u.id = p.user_id
         join parking_sessions s on s.id = p.session_id
         join payment_cards c on c.id = p.card_id
         left join invoices o on o.payment_id = p.parent_id
        where p.id = $1 and p.status = 'succeeded' and (p.type = 'refund') = (o.id is not null)`,
      [paymentId],
    );
  }

  /** Takes the year's next number in the same statement, to hold the counter's lock briefly. */
  async insertNumbered(sql: Sql, document: NewDocument): Promise<void> {
    const { id, paymentId, year, kind, issuedAt, amountMinor, vatRate, vatMinor } = document;
    const { particulars, email } = document;
    await sql.run(
      `with counter as (
         insert into invoice_counters as c values ($3, 1)
         on conflict (year) do update set issued = c.issued + 1
         returning 'OR-' || year || '-' || to_char(issued, 'FM9999000000') as number
       )
       insert into invoices (id, number, payment_id, user_id, session_id, card_id, kind, issued_at,
                             amount_minor, vat_rate, vat_minor, particulars, email)
       select $1, counter.number, p.id, p.user_id, p.session_id, p.card_id, $4, $5, $6, $7, $8, $9, $10
         from counter, payments p
        where p.id = $2`,
      [id, paymentId, year, kind, issuedAt, amountMinor, vatRate, vatMinor, particulars, email],
    );
  }

  get(sql: Sql, id: string): Promise<StoredDocument> {
    return sql.one(`select ${DOCUMENT_COLUMNS} from invoices i where i.id = $1`, [id]);
  }

  /** By document id, for those that have been rendered. */
  async pdfs(sql: Sql, ids: string[]): Promise<Map<string, Buffer>> {
    const rows = await sql.rows<{ id: string; pdf: Buffer }>(
      "select invoice_id as id, pdf from invoice_files where invoice_id = any($1)",
      [ids],
    );
    return new Map(rows.map(({ id, pdf }) => [id, pdf]));
  }

  /** Returns the PDF that stands, which is another's if that one was stored first. */
  async storePdf(sql: Sql, id: string, pdf: Buffer): Promise<Buffer> {
    const stored = await sql.run(
      "insert into invoice_files values ($1, $2) on conflict do nothing",
      [id, pdf],
    );
    if (stored) return pdf;
    const first = await sql.one<{ pdf: Buffer }>(
      "select pdf from invoice_files where invoice_id = $1",
      [id],
    );
    return first.pdf;
  }
}
