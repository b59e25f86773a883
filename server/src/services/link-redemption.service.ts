import type { Clock, LinkPreview, LinkRedemption, OpenedLink, SignIn, User } from "@orloj/common";
import type { Database, Sql } from "../db/database";
import { InvalidInput, RuleViolation } from "../error/app.error";
import type { SignInLink, SignInLinkRepository } from "../repositories/sign-in-link.repository";
import type { UserRepository } from "../repositories/user.repository";
import type { AuthService } from "./auth.service";
import type { CardService } from "./card.service";
import type { FromClient, PasswordService } from "./password.service";
import { hashOfToken } from "./secret-token";
import type { SignInService } from "./sign-in.service";

type Redemption = LinkRedemption & FromClient;

interface Dependencies {
  db: Database;
  clock: Clock;
  signInLinkRepository: SignInLinkRepository;
  userRepository: UserRepository;
  authService: AuthService;
  cardService: CardService;
  passwordService: PasswordService;
  signInService: SignInService;
}

/** Lets a mailbox's owner into the account of its address. */
export class LinkRedemptionService {
  readonly #db;
  readonly #clock;
  readonly #links;
  readonly #users;
  readonly #auth;
  readonly #cards;
  readonly #passwords;
  readonly #signIns;

  constructor({
    db,
    clock,
    signInLinkRepository,
    userRepository,
    authService,
    cardService,
    passwordService,
    signInService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#links = signInLinkRepository;
    this.#users = userRepository;
    this.#auth = authService;
    this.#cards = cardService;
    this.#passwords = passwordService;
    this.#signIns = signInService;
  }

  async preview({ token, refreshToken }: OpenedLink): Promise<LinkPreview> {
    const { email, purpose } = await this.#findLink(token);
    const login = await this.#users.findLogin(this.#db, email);
    const asksForPassword =
      login?.isProven === false &&
      login.userId !== (await this.#signIns.holderOf({ refreshToken }));
    return { email, purpose, hasAccount: login !== undefined, asksForPassword };
  }

  async redeem(redemption: Redemption): Promise<SignIn> {
    const { token, newPassword, withoutPassword } = redemption;
    await this.#passwords.countTry(redemption);
    const link = await this.#findLink(token);
    if (link.purpose === "resetPassword" && !newPassword) {
      throw new InvalidInput("PASSWORD_TOO_SHORT", { field: "newPassword" });
    }
    const heldAccountId = await this.#accountAlreadyHeld(link, redemption);
    const passwordHash = newPassword && (await this.#passwords.hash(newPassword));

    return this.#db.transaction(async (tx) => {
      const user = await this.#lockAccount(tx, link);
      if (!(await this.#links.spend(tx, hashOfToken(token))))
        throw new InvalidInput("LINK_EXPIRED");

      // Whoever registered an unproven address may not be the mailbox's owner. They must keep no
      // way in, and the owner must not be able to pay with their cards.
      if (!user.emailProven && user.hasPassword && heldAccountId !== user.id) {
        if (!withoutPassword) throw new RuleViolation("PASSWORD_NEEDED", { field: "password" });
        await this.#auth.revokeAccess(tx, { user });
        await this.#cards.removeAll(tx, { userId: user.id });
      }
      await this.#users.markProven(tx, user.id, this.#clock.now());
      if (passwordHash) await this.#auth.replacePassword(tx, { user, passwordHash });
      return this.#signIns.begin(tx, user.id);
    });
  }

  async #findLink(token: string): Promise<SignInLink> {
    const link = await this.#links.find(this.#db, hashOfToken(token), this.#clock.now());
    if (!link) throw new InvalidInput("LINK_EXPIRED");
    return link;
  }

  /** The account that the caller could enter even without the link. */
  async #accountAlreadyHeld(
    { email }: SignInLink,
    { password, refreshToken, clientAddress }: Redemption,
  ): Promise<string | undefined> {
    if (!password) return this.#signIns.holderOf({ refreshToken });
    const login = await this.#passwords.check({ email, password, clientAddress, via: "link" });
    if (!login) throw new InvalidInput("WRONG_PASSWORD", { field: "password" });
    return login.userId;
  }

  /** Creates the account if the address has none. */
  async #lockAccount(tx: Sql, { email, locale }: SignInLink): Promise<User> {
    await this.#users.insert(tx, { email, locale, passwordHash: null, at: this.#clock.now() });
    const login = await this.#users.findLogin(tx, email);
    // It was deleted this instant, and its links with it.
    if (!login) throw new InvalidInput("LINK_EXPIRED");
    return this.#users.lock(tx, login.userId);
  }
}
