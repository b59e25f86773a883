import { createHash } from "node:crypto";
import {
  addMinutes,
  MINUTES_PER_HOUR,
  SLOW_PAYMENT_MS,
  type Clock,
  type DeclinedPayment,
  type ExtendSession,
  type ParkingSession,
  type StartSession,
  type User,
} from "@orloj/common";
import type { Settings } from "../config/settings";
import { violates, type Database, type Sql } from "../db/database";
import { Missing, RuleViolation, TooManyRequests, Unprocessable } from "../error/app.error";
import { extend, newSession, type Order } from "../parking/purchase-rules";
import { isLive, type SessionRecord } from "../parking/session-record";
import { catchUp } from "../parking/transitions";
import type { CardRepository } from "../repositories/card.repository";
import type { PaymentRepository } from "../repositories/payment.repository";
import type { OwnedSession, SessionRepository, Spot } from "../repositories/session.repository";
import type { UserRepository } from "../repositories/user.repository";
import type { VehicleRepository } from "../repositories/vehicle.repository";
import { returnAddress } from "./return-address";
import type { SessionAdvanceService } from "./session-advance.service";
import type { SessionChangeService } from "./session-change.service";
import type { SessionService } from "./session.service";
import type { ZoneService } from "./zone.service";

// Far more than a driver's taps, and too few for sorting stolen cards into live and dead.
const MAX_DECLINES_PER_HOUR = 30;

interface Dependencies {
  db: Database;
  clock: Clock;
  settings: Settings;
  userRepository: UserRepository;
  vehicleRepository: VehicleRepository;
  cardRepository: CardRepository;
  sessionRepository: SessionRepository;
  paymentRepository: PaymentRepository;
  zoneService: ZoneService;
  sessionService: SessionService;
  sessionChangeService: SessionChangeService;
  sessionAdvanceService: SessionAdvanceService;
}

interface Keyed<Request> {
  userId: string;
  key: string;
  request: Request;
}

type PurchaseRequest = Keyed<StartSession | ExtendSession> & OwnedSession;
type Open = (tx: Sql, order: Order, owner: User) => Promise<SessionRecord>;
type Result = Promise<ParkingSession | DeclinedPayment>;

const hashOf = ({ sessionId, request }: PurchaseRequest): string =>
  createHash("sha256")
    .update(sessionId + JSON.stringify(request, Object.keys(request).sort()))
    .digest("base64url");

// Two accounts that send one key at the same moment hold different locks, and meet only here.
function refuseTakenKey(error: unknown): never {
  const isTaken = violates(error, "parking_sessions_pkey") || violates(error, "payments_pkey");
  throw isTaken ? new Unprocessable("KEY_REUSED") : error;
}

/** Buys parking time. A request that is sent again is answered with how the first one stands. */
export class PurchaseService {
  readonly #db;
  readonly #clock;
  readonly #appUrl;
  readonly #users;
  readonly #vehicles;
  readonly #cards;
  readonly #sessions;
  readonly #payments;
  readonly #zones;
  readonly #views;
  readonly #changes;
  readonly #progress;

  constructor({
    db,
    clock,
    settings,
    userRepository,
    vehicleRepository,
    cardRepository,
    sessionRepository,
    paymentRepository,
    zoneService,
    sessionService,
    sessionChangeService,
    sessionAdvanceService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#appUrl = settings.APP_URL;
    this.#users = userRepository;
    this.#vehicles = vehicleRepository;
    this.#cards = cardRepository;
    this.#sessions = sessionRepository;
    this.#payments = paymentRepository;
    this.#zones = zoneService;
    this.#views = sessionService;
    this.#changes = sessionChangeService;
    this.#progress = sessionAdvanceService;
  }

  start({ userId, key, request }: Keyed<StartSession>): Result {
    return this.#buy({ userId, sessionId: key, key, request }, async (tx, order, owner) => {
      const ownedVehicle = { userId, vehicleId: request.vehicleId };
      const vehicle = await this.#vehicles.findOwned(tx, ownedVehicle);
      if (!vehicle) throw new Missing("NOT_FOUND", { field: "vehicleId" });
      const zone = this.#zones.getPriced(request.zoneCode);
      await this.#refuseIfParked(tx, { userId, plate: vehicle.plate, zoneCode: zone.code });

      const session = newSession({ owner, vehicle, zone, order }, this.#clock.now());
      await this.#changes.create(tx, session);
      await this.#vehicles.markUsed(tx, { ...ownedVehicle, at: session.startAt });
      return session;
    });
  }

  async extend(extension: Keyed<ExtendSession> & OwnedSession): Result {
    const result = await this.#buy(extension, async (tx, order) => {
      const session = await this.#sessions.lock(tx, extension);
      if (!session) throw new Missing();
      const { userId, cardId } = session;
      if (cardId) order.card ??= await this.#cards.findOwned(tx, { userId, cardId });
      return this.#changes.apply(tx, session, extend(order));
    });
    if ("reason" in result) return result;
    const failure = result.payments.find(({ id }) => id === extension.key)?.failure;
    return failure?.cause === "declined"
      ? { status: "failed", reason: failure.reason ?? "" }
      : result;
  }

  /** The intent is committed before anything outside hears of it. */
  async #buy(purchase: PurchaseRequest, open: Open): Result {
    const session = await this.#db
      .transaction((tx) => this.#openOnce(tx, purchase, open))
      .catch(refuseTakenKey);
    if (session) await this.#progress.advance(session, { patienceMs: SLOW_PAYMENT_MS });
    return this.#views.read(purchase);
  }

  /** The key is looked up before any rule, since the rules may judge differently by now. */
  async #openOnce(
    tx: Sql,
    purchase: PurchaseRequest,
    open: Open,
  ): Promise<SessionRecord | undefined> {
    const { userId, key, request } = purchase;
    const requestHash = hashOf(purchase);
    const owner = await this.#users.lock(tx, userId);
    const earlier = await this.#payments.findKeyUse(tx, key);
    if (earlier) {
      const isSame = earlier.userId === userId && earlier.requestHash === requestHash;
      if (!isSame) throw new Unprocessable("KEY_REUSED");
      return this.#sessions.find(tx, purchase);
    }

    await this.#refuseAfterManyDeclines(tx, userId);
    const { cardId } = request;
    const card = cardId ? await this.#cards.findOwned(tx, { userId, cardId }) : undefined;
    if (cardId && !card) throw new Missing("NOT_FOUND", { field: "cardId" });
    const returnUrl = returnAddress(this.#appUrl, request.returnUrl);
    return open(tx, { ...request, key, requestHash, card, returnUrl }, owner);
  }

  async #refuseAfterManyDeclines(tx: Sql, userId: string): Promise<void> {
    const since = addMinutes(this.#clock.now(), -MINUTES_PER_HOUR);
    const declines = await this.#payments.countDeclines(tx, { userId, since });
    if (declines >= MAX_DECLINES_PER_HOUR) throw new TooManyRequests("TOO_MANY_DECLINES");
  }

  async #refuseIfParked(tx: Sql, spot: Spot): Promise<void> {
    const unfinished = await this.#sessions.findUnfinished(tx, spot);
    const earlier = unfinished && (await this.#changes.lockAndApply(tx, unfinished, catchUp));
    if (earlier && isLive(earlier)) {
      throw new RuleViolation("ALREADY_PARKED", { details: { sessionId: earlier.id } });
    }
  }
}
