import type { Clock } from "@orloj/common";
import type { Logger } from "../config/logger";
import type { Database } from "../db/database";
import { isDatabaseOutage } from "../db/pool";
import type { PaymentGateway } from "../gateways/payment.gateway";
import { NoAnswer } from "../gateways/provider-client";
import type { RegistryGateway } from "../gateways/registry.gateway";
import type { ChargeAnswer } from "../parking/answers";
import type { Purchase, SessionRecord } from "../parking/session-record";
import { stepKey, stepsDue, type Step } from "../parking/steps";
import {
  catchUp,
  chargeAnswered,
  refundAnswered,
  registryAnswered,
  type Transition,
} from "../parking/transitions";
import type { SessionRepository } from "../repositories/session.repository";
import type { SessionChangeService } from "./session-change.service";

// Small enough to leave most of the database pool to requests.
const SWEEP_BATCH = 8;
// Slower calls are left to finish by themselves, so a service that hangs holds up no other work.
const SWEEP_PATIENCE_MS = 100;

interface Dependencies {
  db: Database;
  clock: Clock;
  logger: Logger;
  paymentGateway: PaymentGateway;
  registryGateway: RegistryGateway;
  sessionRepository: SessionRepository;
  sessionChangeService: SessionChangeService;
}

/**
 * Moves sessions on: asks outside with no transaction open, then records the answer. Requests and
 * the sweeper share this path, so recovery from a crash is nothing special.
 */
export class SessionAdvanceService {
  readonly #db;
  readonly #clock;
  readonly #logger;
  readonly #gateway;
  readonly #registry;
  readonly #sessions;
  readonly #changes;
  readonly #underWay = new Map<string, Promise<SessionRecord | undefined>>();

  constructor({
    db,
    clock,
    logger,
    paymentGateway,
    registryGateway,
    sessionRepository,
    sessionChangeService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#logger = logger;
    this.#gateway = paymentGateway;
    this.#registry = registryGateway;
    this.#sessions = sessionRepository;
    this.#changes = sessionChangeService;
  }

  /** Returns when nothing more can be done now, or when patience runs out. The work then goes on. */
  advance(session: SessionRecord, { patienceMs }: { patienceMs: number }): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, patienceMs);
      void this.#takeDueSteps(session, new Set()).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  /** Advances every session that is due. Any number of processes may sweep at once. */
  async sweep(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const due = await this.#sessions.claimDue(this.#db, {
        now: this.#clock.now(),
        limit: SWEEP_BATCH,
      });
      await Promise.all(
        due.map(async (owned) => {
          const session = await this.#sessions.find(this.#db, owned);
          if (session) await this.advance(session, { patienceMs: SWEEP_PATIENCE_MS });
        }),
      );
      if (due.length < SWEEP_BATCH) return;
    }
  }

  /** Steps run side by side, so a silent registry delays no refund. Each is tried once. */
  async #takeDueSteps(session: SessionRecord, tried: Set<string>): Promise<void> {
    await Promise.all(
      stepsDue(session, this.#clock.now()).map(async (step) => {
        const key = stepKey(session.id, step);
        if (tried.has(key)) return;
        tried.add(key);

        const taking =
          this.#underWay.get(key) ??
          this.#take(session, step).finally(() => this.#underWay.delete(key));
        this.#underWay.set(key, taking);
        const changed = await taking;
        if (changed) await this.#takeDueSteps(changed, tried);
      }),
    );
  }

  /** Gives nothing if the step has to be repeated later. */
  async #take(session: SessionRecord, step: Step): Promise<SessionRecord | undefined> {
    const { userId, id: sessionId } = session;
    try {
      return await this.#changes.commit({ userId, sessionId }, await this.#ask(session, step));
    } catch (err) {
      const level = err instanceof NoAnswer || isDatabaseOutage(err) ? "warn" : "error";
      this.#logger[level]({ err, sessionId, step: step.action }, "A step will be repeated");
      return undefined;
    }
  }

  async #ask(session: SessionRecord, step: Step): Promise<Transition> {
    switch (step.action) {
      case "catchUp":
        return catchUp;
      case "charge":
        return chargeAnswered(step.payment.id, await this.#charge(session, step.payment));
      case "close":
        return chargeAnswered(step.payment.id, await this.#close(step.payment));
      case "refund": {
        const { id: key, parentId: chargeKey, amountMinor } = step.payment;
        return refundAnswered(key, await this.#gateway.refund({ key, chargeKey, amountMinor }));
      }
      case "register": {
        const answer = await this.#registry.put({
          sessionId: session.id,
          revision: step.revision,
          operatorId: session.operatorId,
          zoneCode: session.zoneCode,
          plate: session.plateSnapshot,
          from: session.startAt,
          until: step.until,
          locale: session.owner.locale,
        });
        return registryAnswered(step.revision, answer);
      }
    }
  }

  // A purchase with nothing to pay has no card. It skips the gateway, and no other step.
  async #charge({ owner: { locale } }: SessionRecord, purchase: Purchase): Promise<ChargeAnswer> {
    const { id: key, card, amountMinor, returnUrl } = purchase;
    if (!card) return { status: "succeeded" };
    return this.#gateway.charge({ key, token: card.providerRef, amountMinor, locale, returnUrl });
  }

  async #close({ id, card }: Purchase): Promise<ChargeAnswer> {
    return card ? this.#gateway.closeCharge(id) : { status: "succeeded" };
  }
}
