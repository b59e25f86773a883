import { PRAGUE_TIME_ZONE, type CalendarMonth, type CardMonth } from "@orloj/common";
import type { Sql } from "../db/database";
import type { PackEntry } from "../documents/pack-csv";
import { DOCUMENT_COLUMNS } from "./document.repository";

interface PackScope {
  userId: string;
  month: CalendarMonth;
  cardIds: string[];
}

const IN_MONTH = `
  i.issued_at >= ($3 || '-01')::timestamp at time zone $2 and
  i.issued_at < (($3 || '-01')::timestamp + interval '1 month') at time zone $2`;

const cardMonthsWhere = (condition: string) => `
  select to_char(i.issued_at at time zone $2, 'YYYY-MM') as month, c.id as "cardId", c.label,
         c.last4, c.invoice_email as "invoiceEmail", count(*) as documents,
         sum(case i.kind when 'invoice' then i.amount_minor else -i.amount_minor end) as "totalMinor"
    from invoices i
    join payment_cards c on c.id = i.card_id
   where ${condition}
   group by 1, c.id
   order by 1 desc, c.created_at`;

const EVERY_CARD_MONTH = cardMonthsWhere("i.user_id = $1");
const CARDS_IN_MONTH = cardMonthsWhere(`i.user_id = $1 and ${IN_MONTH}`);

export class PackRepository {
  cardMonths(sql: Sql, userId: string): Promise<CardMonth[]> {
    return sql.rows(EVERY_CARD_MONTH, [userId, PRAGUE_TIME_ZONE]);
  }

  cardsInMonth(sql: Sql, { userId, month }: Omit<PackScope, "cardIds">): Promise<CardMonth[]> {
    return sql.rows(CARDS_IN_MONTH, [userId, PRAGUE_TIME_ZONE, month]);
  }

  /** A deleted card counts, since its documents remain. */
  async hasHadCard(sql: Sql, card: { userId: string; cardId: string }): Promise<boolean> {
    const found = await sql.first("select from payment_cards where user_id = $1 and id = $2", [
      card.userId,
      card.cardId,
    ]);
    return found !== undefined;
  }

  /** In the order of their numbers. */
  entries(sql: Sql, { userId, month, cardIds }: PackScope): Promise<PackEntry[]> {
    return sql.rows(
      `select ${DOCUMENT_COLUMNS}, c.label as "cardLabel", s.note
         from invoices i
         join payment_cards c on c.id = i.card_id
         join parking_sessions s on s.id = i.session_id
        where i.user_id = $1 and ${IN_MONTH} and i.card_id = any($4)
        order by i.position`,
      [userId, PRAGUE_TIME_ZONE, month, cardIds],
    );
  }
}
