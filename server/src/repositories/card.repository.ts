import type { CardDetails, Company, PaymentCard } from "@orloj/common";
import type { Sql } from "../db/database";

export interface OwnedCard {
  userId: string;
  cardId: string;
}

export interface OwnedEntry {
  userId: string;
  entryId: string;
}

type CardRow = Omit<PaymentCard, "company" | "createdAt"> & {
  company: Company | null;
  createdAt: Date;
};

const SAVED_CARDS = `select id, user_id as "userId", kind, provider_ref as "providerRef", last4, label,
    purpose, invoice_email as "invoiceEmail", company, created_at as "createdAt"
  from payment_cards where user_id = $1 and deleted_at is null`;

const toCard = ({ company, createdAt, ...row }: CardRow): PaymentCard => ({
  ...row,
  company: company ?? undefined,
  createdAt: createdAt.toISOString(),
});

export class CardRepository {
  async list(sql: Sql, userId: string): Promise<PaymentCard[]> {
    return (await sql.rows<CardRow>(`${SAVED_CARDS} order by created_at, id`, [userId])).map(
      toCard,
    );
  }

  async findOwned(sql: Sql, { userId, cardId }: OwnedCard): Promise<PaymentCard | undefined> {
    const row = await sql.first<CardRow>(`${SAVED_CARDS} and id = $2`, [userId, cardId]);
    return row && toCard(row);
  }

  /** Of a card that exists, only what its owner may edit is changed. */
  async save(sql: Sql, card: PaymentCard): Promise<void> {
    const { id, userId, kind, providerRef, last4, label, purpose, invoiceEmail, company } = card;
    await sql.run(
      `insert into payment_cards
         (id, user_id, kind, provider_ref, last4, label, purpose, invoice_email, company, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       on conflict (id) do update set label = $6, purpose = $7, invoice_email = $8, company = $9`,
      [id, userId, kind, providerRef, last4, label, purpose, invoiceEmail, company, card.createdAt],
    );
  }

  async softDelete(sql: Sql, { userId, cardId, at }: OwnedCard & { at: Date }): Promise<void> {
    await sql.run(
      "update payment_cards set deleted_at = $3, provider_ref = '' where user_id = $1 and id = $2",
      [userId, cardId, at],
    );
  }

  async blankDetails(sql: Sql, userId: string): Promise<void> {
    await sql.run(
      "update payment_cards set label = '', invoice_email = '', company = null where user_id = $1",
      [userId],
    );
  }

  async insertEntry(
    sql: Sql,
    { userId, entryId, details, at }: OwnedEntry & { details: CardDetails; at: Date },
  ): Promise<void> {
    await sql.run(
      "insert into card_entries (user_id, id, details, created_at) values ($1, $2, $3, $4)",
      [userId, entryId, details, at],
    );
  }

  async hasEntry(sql: Sql, { userId, entryId }: OwnedEntry): Promise<boolean> {
    const text = "select from card_entries where user_id = $1 and id = $2";
    return (await sql.run(text, [userId, entryId])) > 0;
  }

  async takeEntry(sql: Sql, { userId, entryId }: OwnedEntry): Promise<CardDetails | undefined> {
    const row = await sql.first<{ details: CardDetails }>(
      "delete from card_entries where user_id = $1 and id = $2 returning details",
      [userId, entryId],
    );
    return row?.details;
  }

  async removeEntriesOf(sql: Sql, userId: string): Promise<void> {
    await sql.run("delete from card_entries where user_id = $1", [userId]);
  }

  async removeEntriesBefore(sql: Sql, instant: Date): Promise<void> {
    await sql.run("delete from card_entries where created_at < $1", [instant]);
  }
}
