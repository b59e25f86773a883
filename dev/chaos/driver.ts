import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import {
  API_BASE_PATH,
  STAY_STEP_MIN,
  type ById,
  type ErrorBody,
  type ParkingSession,
  type PurchaseOutcome,
  type SignIn,
} from "@orloj/common";
import { SAMPLE_ZONES } from "../sample-city/parking";
import { TEST_CARDS } from "../stand-ins/money/bank";
import type { Dice } from "../dice";

// All are paid at every hour, so a run doesn't depend on when it starts.
const ZONES = [
  SAMPLE_ZONES.roundTheClock,
  SAMPLE_ZONES.twoHourLimit,
  SAMPLE_ZONES.purpleBesideBlue,
  SAMPLE_ZONES.visitors,
  SAMPLE_ZONES.hourlyParkAndRide,
  SAMPLE_ZONES.dayParkAndRide,
  SAMPLE_ZONES.mallWithDayCap,
];
const PAUSE_MS = 150;

export interface Street {
  servers: { url: string }[];
  /** Each final outcome that a driver was told, with the purchase's key. */
  told: [key: string, outcome: PurchaseOutcome][];
  /** Answers that no fault excuses. */
  wrongAnswers: string[];
  closing: AbortSignal;
}

interface Call {
  method?: "GET" | "POST";
  path: string;
  body?: object;
  key?: string;
}

interface Answer<Body = ParkingSession> {
  status: number;
  body: Body & Partial<Pick<ErrorBody, "code" | "details">>;
}

/** Parks again and again, as impatiently as a person with two phones can. */
export class Driver {
  readonly #street;
  readonly #dice;
  #tokens?: SignIn;
  #vehicleId = "";
  #usualCardId = "";
  #awkwardCardIds: string[] = [];

  constructor(street: Street, dice: Dice) {
    this.#street = street;
    this.#dice = dice;
  }

  async signUp(): Promise<void> {
    const add = async (path: string, body: object) =>
      (await this.#insist<ById>({ path, body })).body.id;
    const addCard = (number: string) =>
      add("/cards", { kind: "fleet", number, pin: "1234", label: "CCS", purpose: "private" });

    const account = { email: `${randomUUID()}@example.test`, password: randomUUID() };
    this.#tokens = (await this.#insist<SignIn>({ path: "/auth/register", body: account })).body;
    this.#vehicleId = await add("/vehicles", { plate: `1AB${this.#dice.between(1000, 9999)}` });
    this.#usualCardId = await addCard("7002123456781234");
    this.#awkwardCardIds = await Promise.all(Object.values(TEST_CARDS).map(addCard));
  }

  async drive(): Promise<void> {
    try {
      for (;;) await this.#park();
    } catch (error) {
      if (!this.#street.closing.aborted) throw error;
    }
  }

  async #park(): Promise<void> {
    const dice = this.#dice;
    let session = await this.#buy("/sessions", {
      zoneCode: dice.pick(ZONES).code,
      vehicleId: this.#vehicleId,
    });
    while (session?.state === "active" && dice.percent(35)) {
      const path = `/sessions/${session.id}/extend`;
      session = (await this.#buy(path, { expectedEndAt: session.endAt })) ?? session;
    }
    if (session && dice.percent(80)) await this.#insist({ path: `/sessions/${session.id}/end` });
  }

  async #buy(path: string, order: object): Promise<ParkingSession | undefined> {
    const dice = this.#dice;
    const cardId = dice.percent(10) ? dice.pick(this.#awkwardCardIds) : this.#usualCardId;
    const body = { ...order, cardId, minutes: dice.between(1, 5) * STAY_STEP_MIN };
    const key = randomUUID();
    const keys = [key];
    // The same tap sent twice, and a tap on the other phone.
    if (dice.percent(20)) keys.push(key);
    if (dice.percent(10)) keys.push(randomUUID());

    const sessions = await Promise.all(keys.map((sent) => this.#follow({ path, body, key: sent })));
    if (dice.percent(10)) await this.#follow({ path, body, key });
    return sessions.find(Boolean);
  }

  /** Sends a purchase and polls it until it is decided, or until the driver walks off. */
  async #follow(call: Call & { key: string }): Promise<ParkingSession | undefined> {
    let { status, body } = await this.#insist(call);
    while (status < 300) {
      const { outcome, approvalUrl } = body.payments.find(({ id }) => id === call.key) ?? {};
      if (outcome && outcome !== "open") this.#street.told.push([call.key, outcome]);
      if (outcome !== "open" || this.#dice.percent(10)) return body;

      if (approvalUrl) {
        const form = new URLSearchParams({
          decision: this.#dice.percent(75) ? "approve" : "reject",
        });
        await fetch(approvalUrl, { method: "POST", body: form, redirect: "manual" });
      }
      await sleep(PAUSE_MS);
      ({ status, body } = await this.#insist({ method: "GET", path: `/sessions/${body.id}` }));
    }

    if (status === 402) this.#street.told.push([call.key, "void"]);
    if (body.details?.sessionId)
      await this.#insist({ path: `/sessions/${body.details.sessionId}/end` });
    return undefined;
  }

  /** Repeats a call, to whichever server, until one answers it. */
  async #insist<Body = ParkingSession>(call: Call): Promise<Answer<Body>> {
    for (;;) {
      this.#street.closing.throwIfAborted();
      const answer = await this.#send<Body>(call).catch(() => undefined);
      if (answer?.status === 401) {
        const body = { refreshToken: this.#tokens?.refreshToken };
        this.#tokens = (await this.#insist<SignIn>({ path: "/auth/refresh", body })).body;
      } else if (answer && answer.status !== 503) {
        if ([404, 422, 500].includes(answer.status)) {
          this.#street.wrongAnswers.push(`${call.path} answered ${answer.status}`);
        }
        return answer;
      }
      await sleep(PAUSE_MS / 5);
    }
  }

  async #send<Body>({ method = "POST", path, body, key = "" }: Call): Promise<Answer<Body>> {
    const response = await fetch(this.#dice.pick(this.#street.servers).url + API_BASE_PATH + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.#tokens?.accessToken ?? ""}`,
        "Content-Type": "application/json",
        "Idempotency-Key": key,
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: (await response.json()) as Answer<Body>["body"] };
  }
}
