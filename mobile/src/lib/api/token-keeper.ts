import { SECOND_MS, type Clock, type Tokens } from "@orloj/common";
import { jwtDecode } from "jwt-decode";
import { useIdentity } from "../identity";
import type { SecretStore } from "../services";
import { isRefusal, Refusal } from "./errors";
import type { Transport } from "./transport";

const STORAGE_KEY = "orloj.tokens";
const RENEW_AHEAD_MS = 30 * SECOND_MS;

const claimsOf = (accessToken: string) => jwtDecode<{ sub: string; exp: number }>(accessToken);
const signInRequired = () => new Refusal(401, { code: "SIGN_IN_REQUIRED" });

interface HeldTokens extends Tokens {
  renewal?: Promise<string>;
}

interface Dependencies {
  secrets: SecretStore;
  transport: Transport;
  clock: Clock;
}

/** Holds the tokens of whoever is signed in, and renews them. */
export class TokenKeeper {
  readonly #secrets;
  readonly #transport;
  readonly #clock;
  #held?: HeldTokens;

  constructor({ secrets, transport, clock }: Dependencies) {
    this.#secrets = secrets;
    this.#transport = transport;
    this.#clock = clock;
  }

  get refreshToken(): string | undefined {
    return this.#held?.refreshToken;
  }

  async restore(): Promise<void> {
    const { userId } = useIdentity.getState();
    // The iOS keychain outlives an uninstall, so tokens count only beside a stored identity.
    if (!userId) return;
    const stored = await this.#secrets.get(STORAGE_KEY);
    const tokens = stored ? (JSON.parse(stored) as Tokens) : undefined;
    if (tokens && claimsOf(tokens.accessToken).sub === userId) this.#held = tokens;
    else await this.#forget({ wasSignedOut: true });
  }

  /** Takes the place of any sign-in that the phone held. */
  signIn(tokens: Tokens): Promise<void> {
    this.#endOnServer();
    return this.#keep(tokens);
  }

  signOut(): Promise<void> {
    this.#endOnServer();
    return this.#forget({ wasSignedOut: false });
  }

  /** A token fit for use, other than the one just `rejected`. Callers share one renewal. */
  async accessToken(rejected?: string): Promise<string> {
    const held = this.#held;
    if (!held) throw signInRequired();
    // One user's request is never repeated in the name of the next.
    if (rejected) this.requireUserOf(rejected);
    const msLeft = claimsOf(held.accessToken).exp * SECOND_MS - this.#clock.now().getTime();
    if (held.accessToken !== rejected && msLeft > RENEW_AHEAD_MS) return held.accessToken;
    return (held.renewal ??= this.#renew(held).finally(() => (held.renewal = undefined)));
  }

  /** Throws unless the user that this token was issued to is still the one signed in. */
  requireUserOf(accessToken: string): void {
    const userId = this.#held && claimsOf(this.#held.accessToken).sub;
    if (claimsOf(accessToken).sub !== userId) throw signInRequired();
  }

  async #renew(old: HeldTokens): Promise<string> {
    try {
      const body = { refreshToken: old.refreshToken };
      const renewed = (await this.#transport("POST /auth/refresh", { body })) as Tokens;
      // The user signed out while we waited.
      if (this.#held !== old) throw signInRequired();
      await this.#keep(renewed);
      return renewed.accessToken;
    } catch (error) {
      // Only the server's own "no" signs out. After a lost answer the old token still works.
      if (isRefusal(error, "SIGN_IN_REQUIRED") && this.#held === old) {
        await this.#forget({ wasSignedOut: true });
      }
      throw error;
    }
  }

  async #keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    const held = (this.#held = { accessToken, refreshToken });
    await this.#secrets.set(STORAGE_KEY, JSON.stringify(held));
    if (this.#held !== held) return;
    const userId = claimsOf(accessToken).sub;
    useIdentity.setState({ userId, isGuest: false, wasSignedOut: false });
  }

  // Nothing waits for this. Offline the server isn't told, but the only copy of the tokens is gone.
  #endOnServer(): void {
    const body = { refreshToken: this.refreshToken };
    if (body.refreshToken) this.#transport("POST /auth/logout", { body }).catch(() => undefined);
  }

  async #forget({ wasSignedOut }: { wasSignedOut: boolean }): Promise<void> {
    this.#held = undefined;
    useIdentity.setState({ userId: null, isGuest: false, wasSignedOut });
    await this.#secrets.remove(STORAGE_KEY);
  }
}
