import { addMinutes, MINUTE_MS, type Clock } from "@orloj/common";
import type { Database } from "../db/database";
import { OperatorError } from "../error/operator.error";
import { refundsOf, type Refund, type SessionRecord } from "../parking/session-record";
import { reissueRefund, resendCorrection, type Transition } from "../parking/transitions";
import type {
  PaymentReviewRepository,
  PaymentTrouble,
  RegistryTrouble,
} from "../repositories/payment-review.repository";
import type { OwnedSession, SessionRepository } from "../repositories/session.repository";
import type { SessionAdvanceService } from "./session-advance.service";
import type { SessionChangeService } from "./session-change.service";

export const STUCK_AFTER_MIN = 15;

export interface PaymentReview {
  stuckPayments: PaymentTrouble[];
  failedRefunds: PaymentTrouble[];
  stuckCorrections: RegistryTrouble[];
  refusedCorrections: RegistryTrouble[];
}

interface Dependencies {
  db: Database;
  clock: Clock;
  paymentReviewRepository: PaymentReviewRepository;
  sessionRepository: SessionRepository;
  sessionChangeService: SessionChangeService;
  sessionAdvanceService: SessionAdvanceService;
}

/** The operator's part in payments: what repeating a call won't settle. */
export class PaymentReviewService {
  readonly #db;
  readonly #clock;
  readonly #troubles;
  readonly #sessions;
  readonly #changes;
  readonly #progress;

  constructor({
    db,
    clock,
    paymentReviewRepository,
    sessionRepository,
    sessionChangeService,
    sessionAdvanceService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#troubles = paymentReviewRepository;
    this.#sessions = sessionRepository;
    this.#changes = sessionChangeService;
    this.#progress = sessionAdvanceService;
  }

  async review(): Promise<PaymentReview> {
    const stuckSince = addMinutes(this.#clock.now(), -STUCK_AFTER_MIN);
    return {
      stuckPayments: await this.#troubles.pendingSince(this.#db, stuckSince),
      failedRefunds: await this.#troubles.owedRefunds(this.#db),
      stuckCorrections: await this.#troubles.unregisteredSince(this.#db, stuckSince),
      refusedCorrections: await this.#troubles.refusedCorrections(this.#db),
    };
  }

  /** Returns the new refund as it stands after one try. */
  async retryRefund({ refundId }: { refundId: string }): Promise<Refund | undefined> {
    const owed = (await this.#troubles.owedRefunds(this.#db)).find(
      ({ paymentId }) => paymentId === refundId,
    );
    if (!owed) throw new OperatorError(`${refundId} isn't a failed refund that is still owed.`);
    const session = await this.#retry(owed, reissueRefund(refundId));
    return session && refundsOf(session).at(-1);
  }

  async retryCorrection({ sessionId }: { sessionId: string }): Promise<SessionRecord | undefined> {
    const refused = (await this.#troubles.refusedCorrections(this.#db)).find(
      (trouble) => trouble.sessionId === sessionId,
    );
    if (!refused)
      throw new OperatorError(`${sessionId} isn't a session with a refused correction.`);
    return this.#retry(refused, resendCorrection);
  }

  async #retry(owned: OwnedSession, transition: Transition): Promise<SessionRecord | undefined> {
    const changed = await this.#changes.commit(owned, transition);
    if (changed) await this.#progress.advance(changed, { patienceMs: MINUTE_MS });
    return this.#sessions.find(this.#db, owned);
  }
}
