import { isDeepStrictEqual } from "node:util";
import { SLOW_PAYMENT_MS, type Clock } from "@orloj/common";
import type { Database, Sql } from "../db/database";
import { failedPurchaseNotice } from "../documents/failed-purchase-mail";
import { composeMail } from "../documents/mail-layout";
import { openPurchase, purchasesOf, type SessionRecord } from "../parking/session-record";
import { nextDueAt } from "../parking/steps";
import type { Transition } from "../parking/transitions";
import type { PaymentRepository } from "../repositories/payment.repository";
import type { OwnedSession, SessionRepository } from "../repositories/session.repository";
import type { DocumentService } from "./document.service";
import type { MailService } from "./mail.service";

interface Dependencies {
  db: Database;
  clock: Clock;
  sessionRepository: SessionRepository;
  paymentRepository: PaymentRepository;
  documentService: DocumentService;
  mailService: MailService;
}

const scheduleOf = (session: SessionRecord, now: Date) => ({
  changedAt: now,
  dueAt: nextDueAt(session, now),
});

/** Stores a change to a session together with its documents and mail: all of them or none. */
export class SessionChangeService {
  readonly #db;
  readonly #clock;
  readonly #sessions;
  readonly #payments;
  readonly #documents;
  readonly #mail;

  constructor({
    db,
    clock,
    sessionRepository,
    paymentRepository,
    documentService,
    mailService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#sessions = sessionRepository;
    this.#payments = paymentRepository;
    this.#documents = documentService;
    this.#mail = mailService;
  }

  async create(tx: Sql, session: SessionRecord): Promise<void> {
    await this.#sessions.insert(tx, session, scheduleOf(session, session.startAt));
    for (const payment of session.payments) await this.#payments.insert(tx, session, payment);
  }

  /** Makes the change in a transaction of its own. Gives nothing if there is no such session. */
  commit(owned: OwnedSession, transition: Transition): Promise<SessionRecord | undefined> {
    return this.#db.transaction((tx) => this.lockAndApply(tx, owned, transition));
  }

  async lockAndApply(
    tx: Sql,
    owned: OwnedSession,
    transition: Transition,
  ): Promise<SessionRecord | undefined> {
    const locked = await this.#sessions.lock(tx, owned);
    return locked && this.apply(tx, locked, transition);
  }

  /** `before` was read under the session's lock. Only what differs afterwards is written. */
  async apply(tx: Sql, before: SessionRecord, transition: Transition): Promise<SessionRecord> {
    const now = this.#clock.now();
    const after = structuredClone(before);
    transition(after, now);
    if (isDeepStrictEqual(after, before)) return after;

    const moved = await this.#savePayments(tx, before, after, now);
    if (purchasesOf(after)[0]?.voidCause === "declined") await this.#sessions.remove(tx, after.id);
    else await this.#sessions.update(tx, after, scheduleOf(after, now));
    if (!isDeepStrictEqual(after.alerts, before.alerts)) await this.#sessions.saveAlerts(tx, after);
    await this.#mailFailure(tx, before, after, now);
    // Last, because every payment in the system queues for the next document number.
    for (const paymentId of moved) await this.#documents.issueFor(tx, { paymentId });
    return after;
  }

  /** Returns the ids of the payments whose money has just moved. */
  async #savePayments(
    tx: Sql,
    before: SessionRecord,
    after: SessionRecord,
    now: Date,
  ): Promise<string[]> {
    const moved = [];
    for (const [place, payment] of after.payments.entries()) {
      const stored = before.payments[place];
      if (!stored) await this.#payments.insert(tx, after, payment);
      else if (!isDeepStrictEqual(payment, stored)) await this.#payments.update(tx, payment, now);

      const hasJustSucceeded = payment.status === "succeeded" && stored?.status === "pending";
      if (hasJustSucceeded && payment.amountMinor > 0) moved.push(payment.id);
    }
    return moved;
  }

  async #mailFailure(
    tx: Sql,
    before: SessionRecord,
    after: SessionRecord,
    now: Date,
  ): Promise<void> {
    const purchase = purchasesOf(after).find(({ id }) => id === openPurchase(before)?.id);
    const cause = purchase?.voidCause;
    if (!cause || cause === "cancelled" || !after.owner.email) return;
    // A prompt decline is the answer to the driver's own tap.
    const isPrompt = now.getTime() - purchase.createdAt.getTime() < SLOW_PAYMENT_MS;
    if (cause === "declined" && isPrompt) return;

    const notice = failedPurchaseNotice(after, purchase, cause);
    await this.#mail.enqueue(tx, { to: after.owner.email, ...composeMail(notice) });
  }
}
