import {
  addMinutes,
  API_BASE_PATH,
  LINK_LIFETIME_MIN,
  SIGN_IN_LINK_PATH,
  type Clock,
  type LinkRequest,
  type Locale,
} from "@orloj/common";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";
import type { JobKind, JobQueue } from "../db/job-queue";
import { accountNotice, handOverNotice, linkNotice } from "../documents/account-notices";
import { composeMail, noticeHtml } from "../documents/mail-layout";
import type { MailGateway } from "../gateways/mail.gateway";
import type { SignInLink, SignInLinkRepository } from "../repositories/sign-in-link.repository";
import type { UserRepository } from "../repositories/user.repository";
import type { AttemptLimit, AttemptService } from "./attempt.service";
import type { FromClient, PasswordService } from "./password.service";
import { hashOfToken, looksLikeToken, mintToken } from "./secret-token";

/** Gives up after a quarter of an hour, when nobody waits for the link any more. */
export const SEND_LINK: JobKind<SignInLink> = {
  name: "send-link",
  timeLimitSec: 60,
  retries: 90,
  retryDelaySec: 10,
};

// The window is a link's lifetime. So whenever a stranger has used the limit up, the owner's
// mailbox holds a link that still works.
const LINKS_TO_ADDRESS: AttemptLimit = {
  name: "link",
  attempts: 5,
  windowSec: LINK_LIFETIME_MIN * 60,
};

interface Dependencies {
  settings: Settings;
  db: Database;
  clock: Clock;
  jobQueue: JobQueue;
  mailGateway: MailGateway;
  signInLinkRepository: SignInLinkRepository;
  userRepository: UserRepository;
  attemptService: AttemptService;
  passwordService: PasswordService;
}

/** Gets a sign-in link to its mailbox, and from there to the app. */
export class LinkDeliveryService {
  readonly #settings;
  readonly #db;
  readonly #clock;
  readonly #queue;
  readonly #mail;
  readonly #links;
  readonly #users;
  readonly #attempts;
  readonly #passwords;

  constructor({
    settings,
    db,
    clock,
    jobQueue,
    mailGateway,
    signInLinkRepository,
    userRepository,
    attemptService,
    passwordService,
  }: Dependencies) {
    this.#settings = settings;
    this.#db = db;
    this.#clock = clock;
    this.#queue = jobQueue;
    this.#mail = mailGateway;
    this.#links = signInLinkRepository;
    this.#users = userRepository;
    this.#attempts = attemptService;
    this.#passwords = passwordService;
  }

  /** Never looks the account up, so neither the answer nor its timing can reveal one. */
  async request({
    email,
    purpose = "signIn",
    locale = "cs",
    clientAddress,
  }: LinkRequest & FromClient): Promise<void> {
    await this.#passwords.countTry({ clientAddress });
    await this.#attempts.spend(LINKS_TO_ADDRESS, email);
    await this.#queue.enqueue(this.#db, SEND_LINK, { email, purpose, locale });
  }

  sendDue(stopping: AbortSignal): Promise<void> {
    return this.#queue.drain(SEND_LINK, stopping, (link) => this.#send(link));
  }

  /** Mail clients don't link to an app's own scheme, so the mailed link leads to this web page. */
  handOverPage({ token, locale }: { token: string; locale: Locale }): string {
    if (!looksLikeToken(token)) return noticeHtml(accountNotice(locale, "brokenLink"));
    const url = `${this.#settings.APP_URL}${SIGN_IN_LINK_PATH}?token=${token}`;
    return noticeHtml(handOverNotice(locale, url));
  }

  removeExpired(): Promise<void> {
    return this.#links.removeExpired(this.#db, this.#clock.now());
  }

  // The token is minted here, and not on request, to keep it out of the job's stored data.
  async #send(link: SignInLink): Promise<void> {
    const token = mintToken();
    const expiresAt = addMinutes(this.#clock.now(), LINK_LIFETIME_MIN);
    await this.#links.insert(this.#db, { ...link, hash: hashOfToken(token), expiresAt });

    const login = await this.#users.findLogin(this.#db, link.email);
    const { locale } = login ?? link;
    const url = `${this.#settings.PUBLIC_URL}${API_BASE_PATH}/auth/link?lang=${locale}&token=${token}`;
    const notice = linkNotice(locale, login ? link.purpose : "register", url);
    await this.#mail.send({ to: link.email, ...composeMail(notice) });
  }
}
