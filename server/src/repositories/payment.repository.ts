import type { Sql } from "../db/database";
import type { Purchase, Refund, SessionRecord } from "../parking/session-record";

/** What an Idempotency-Key was first used for. */
export interface KeyUse {
  userId: string;
  requestHash: string | null;
  /** Null for a start whose card was declined. */
  sessionId: string | null;
  failureReason: string | null;
}

/** The payments of the session `s`, as JSON. */
export const PAYMENTS_OF_SESSION = `
  select json_agg(json_strip_nulls(row_to_json(payment))) from (
    select id, type, amount_minor as "amountMinor", status, created_at as "createdAt",
           provider_ref as "providerRef", failure_reason as "failureReason",
           covers_from as "coversFrom", minutes, request_hash as "requestHash",
           deadline_at as "deadlineAt", return_url as "returnUrl", approval_url as "approvalUrl",
           outcome, void_cause as "voidCause", parent_id as "parentId",
           (select json_build_object('id', id, 'providerRef', provider_ref, 'last4', last4)
            from payment_cards where id = card_id) as card
    from payments where session_id = s.id order by position) payment`;

export const OWED_REFUNDS = `select * from payments refund
  where type = 'refund' and status = 'failed' and not exists (
    select from payments later
    where later.session_id = refund.session_id and later.parent_id = refund.parent_id
      and later.position > refund.position)`;

type Fields = Partial<Omit<Purchase, "type"> & Omit<Refund, "type">>;

export class PaymentRepository {
  findKeyUse(sql: Sql, key: string): Promise<KeyUse | undefined> {
    return sql.first(
      `select user_id as "userId", request_hash as "requestHash", session_id as "sessionId",
              failure_reason as "failureReason"
       from payments where id = $1`,
      [key],
    );
  }

  countDeclines(sql: Sql, { userId, since }: { userId: string; since: Date }): Promise<number> {
    return sql.run(
      "select from payments where user_id = $1 and void_cause = 'declined' and created_at > $2",
      [userId, since],
    );
  }

  async insert(tx: Sql, session: SessionRecord, payment: Purchase | Refund): Promise<void> {
    const { id, type, amountMinor, card, createdAt } = payment;
    const { coversFrom, minutes, requestHash, deadlineAt, returnUrl, outcome, parentId }: Fields =
      payment;
    const parent = session.payments.find((candidate) => candidate.id === parentId);
    await tx.run(
      `insert into payments
         (status, id, user_id, session_id, type, amount_minor, card_id, created_at, covers_from,
          minutes, request_hash, deadline_at, return_url, outcome, parent_id, parent_minor)
       values ('pending', $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
      [
        ...[id, session.userId, session.id, type, amountMinor, card?.id, createdAt, coversFrom],
        ...[minutes, requestHash, deadlineAt, returnUrl, outcome, parentId, parent?.amountMinor],
      ],
    );
  }

  async update(tx: Sql, payment: Fields, at: Date): Promise<void> {
    const { id, status, providerRef, failureReason, deadlineAt, approvalUrl, outcome, voidCause } =
      payment;
    await tx.run(
      `update payments
       set status = $2, provider_ref = $3, failure_reason = $4, deadline_at = $5, approval_url = $6,
           outcome = $7, void_cause = $8,
           settled_at = case when $2 <> 'pending' then coalesce(settled_at, $9) end
       where id = $1`,
      [id, status, providerRef, failureReason, deadlineAt, approvalUrl, outcome, voidCause, at],
    );
  }
}
