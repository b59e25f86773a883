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
  #tokens?: Tokens;
  #renewal?: Promise<string>;

  constructor({ secrets, transport, clock }: Dependencies) {
    this.#secrets = secrets;
    this.#transport = transport;
    this.#clock = clock;
  }

  get refreshToken(): string | undefined {
    return this.#tokens?.refreshToken;
  }

  async restore(): Promise<void> {
    // The iOS keychain outlives an uninstall, so tokens count only beside a stored identity.
    if (!useIdentity.getState().userId) return;
    const stored = await this.#secrets.get(STORAGE_KEY);
    if (stored) this.#tokens = JSON.parse(stored) as Tokens;
    else await this.forget();
  }

  async keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    const tokens = (this.#tokens = { accessToken, refreshToken });
    await this.#secrets.set(STORAGE_KEY, JSON.stringify(tokens));
    if (this.#tokens !== tokens) return;
    useIdentity.setState({ userId: claimsOf(accessToken).sub, isGuest: false });
  }

  async forget(): Promise<void> {
    this.#tokens = undefined;
    useIdentity.setState({ userId: null, isGuest: false });
    await this.#secrets.remove(STORAGE_KEY);
  }

  /** A token fit for use, other than the one just `rejected`. Callers share one renewal. */
  async accessToken(rejected?: string): Promise<string> {
    const tokens = this.#tokens;
    if (!tokens) throw signInRequired();
    const msLeft = claimsOf(tokens.accessToken).exp * SECOND_MS - this.#clock.now().getTime();
    if (tokens.accessToken !== rejected && msLeft > RENEW_AHEAD_MS) return tokens.accessToken;
    return (this.#renewal ??= this.#renew(tokens).finally(() => (this.#renewal = undefined)));
  }

  async #renew(old: Tokens): Promise<string> {
    try {
      const body = { refreshToken: old.refreshToken };
      const renewed = (await this.#transport("POST /auth/refresh", { body })) as Tokens;
      // The user signed out while we waited.
      if (this.#tokens !== old) throw signInRequired();
      await this.keep(renewed);
      return renewed.accessToken;
    } catch (error) {
      // Only the server's own "no" signs out. After a lost answer the old token still works.
      if (isRefusal(error) && error.status === 401 && this.#tokens === old) await this.forget();
      throw error;
    }
  }
}
