import {
  addDays,
  pragueInstant,
  type Clock,
  type DeclinedPayment,
  type ParkingSession,
  type SessionNote,
  type SessionQuery,
} from "@orloj/common";
import type { Database, Sql } from "../db/database";
import { Missing } from "../error/app.error";
import { sessionView } from "../parking/session-view";
import { stepsDue } from "../parking/steps";
import { catchUp, endEarly, planAlerts, type Transition } from "../parking/transitions";
import type { PaymentRepository } from "../repositories/payment.repository";
import type { OwnedSession, SessionRepository } from "../repositories/session.repository";
import type { SessionAdvanceService } from "./session-advance.service";
import type { SessionChangeService } from "./session-change.service";

// Past these, the answer shows the payment or the refund as pending.
const POLL_PATIENCE_MS = 500;
const END_PATIENCE_MS = 3000;

interface Dependencies {
  db: Database;
  clock: Clock;
  sessionRepository: SessionRepository;
  paymentRepository: PaymentRepository;
  sessionChangeService: SessionChangeService;
  sessionAdvanceService: SessionAdvanceService;
}

/** What a driver does with sessions, short of buying time. */
export class SessionService {
  readonly #db;
  readonly #clock;
  readonly #sessions;
  readonly #payments;
  readonly #changes;
  readonly #progress;

  constructor({
    db,
    clock,
    sessionRepository,
    paymentRepository,
    sessionChangeService,
    sessionAdvanceService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#sessions = sessionRepository;
    this.#payments = paymentRepository;
    this.#changes = sessionChangeService;
    this.#progress = sessionAdvanceService;
  }

  async list({ date, ...filter }: SessionQuery & { userId: string }): Promise<ParkingSession[]> {
    const now = this.#clock.now();
    const overlapping = date
      ? { from: pragueInstant(date), until: pragueInstant(addDays(date, 1)) }
      : undefined;
    const sessions = await this.#sessions.page(this.#db, { ...filter, now, overlapping });
    return sessions.map((session) => sessionView(session, now));
  }

  /** A session, or the decline that left none. */
  async read(owned: OwnedSession): Promise<ParkingSession | DeclinedPayment> {
    const session = await this.#sessions.find(this.#db, owned);
    return session ? sessionView(session, this.#clock.now()) : this.#decline(owned);
  }

  /** Someone is waiting for this session, so its work is tried now and not at the next sweep. */
  async poll(owned: OwnedSession): Promise<ParkingSession | DeclinedPayment> {
    const session = await this.#sessions.find(this.#db, owned);
    if (!session) return this.#decline(owned);
    const now = this.#clock.now();
    if (stepsDue(session, now).length === 0) return sessionView(session, now);
    await this.#progress.advance(session, { patienceMs: POLL_PATIENCE_MS });
    return this.read(owned);
  }

  /** A start that is being cancelled may have just been declined. */
  async end(owned: OwnedSession): Promise<ParkingSession | DeclinedPayment> {
    const ended = await this.#changes.commit(owned, endEarly);
    if (ended) await this.#progress.advance(ended, { patienceMs: END_PATIENCE_MS });
    return this.read(owned);
  }

  async setNote({ note, ...owned }: OwnedSession & SessionNote): Promise<ParkingSession> {
    await this.#sessions.setNote(this.#db, owned, note);
    const session = await this.#sessions.find(this.#db, owned);
    if (!session) throw new Missing();
    return sessionView(session, this.#clock.now());
  }

  /** Call it in the transaction that changed the user's preferences, after the change. */
  replanAlerts(tx: Sql, { userId }: { userId: string }): Promise<void> {
    // Pending ones are locked too, or one might turn active under the old preferences.
    return this.#changeUnfinished(tx, userId, planAlerts);
  }

  /** Whether any of the user's parking is running, waits for an answer, or is owed a refund. */
  anyUnsettled(tx: Sql, { userId }: { userId: string }): Promise<boolean> {
    return this.#sessions.anyUnsettled(tx, { userId, now: this.#clock.now() });
  }

  /** For an account that is being deleted, and has nothing unsettled. */
  async anonymiseAll(tx: Sql, { userId }: { userId: string }): Promise<void> {
    await this.#changeUnfinished(tx, userId, catchUp);
    await this.#sessions.blankPlatesAndNotes(tx, userId);
  }

  async #changeUnfinished(tx: Sql, userId: string, transition: Transition): Promise<void> {
    for (const owned of await this.#sessions.listUnfinished(tx, userId)) {
      await this.#changes.lockAndApply(tx, owned, transition);
    }
  }

  async #decline({ userId, sessionId }: OwnedSession): Promise<DeclinedPayment> {
    const charge = await this.#payments.findKeyUse(this.#db, sessionId);
    if (charge?.userId !== userId || charge.sessionId !== null) throw new Missing();
    return { status: "failed", reason: charge.failureReason ?? "" };
  }
}
