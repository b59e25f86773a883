import type { Method } from "@orloj/common";
import Joi from "joi";

/** A service that hangs can tie up this many sockets. Further calls go unanswered at once. */
const MAX_OPEN_CALLS = 256;

/** The call may or may not have taken effect. It is never a refusal. */
export class NoAnswer extends Error {}

interface Provider {
  name: string;
  url: string;
  key: string;
  timeoutMs: number;
}

interface Call<Answer> {
  method: Method;
  path: string;
  body?: object;
  answer: Joi.Schema<Answer>;
}

/** The provider's words for a person, cut down to what can be stored and shown. */
export const reasonText = Joi.string()
  .replace(/[\p{Cc}\p{Cs}]+/gu, " ")
  .max(300)
  .truncate()
  .allow("")
  .default("");

/** JSON over kept-alive HTTP. Only a success of the agreed shape counts as an answer. */
export class ProviderClient {
  readonly #provider;
  #openCalls = 0;

  constructor(provider: Provider) {
    this.#provider = provider;
  }

  async call<Answer>({ method, path, body, answer }: Call<Answer>): Promise<Answer> {
    const { name, url, key, timeoutMs } = this.#provider;
    if (this.#openCalls >= MAX_OPEN_CALLS) throw new NoAnswer(`The ${name} is falling behind`);
    this.#openCalls++;
    try {
      const response = await fetch(url + path, {
        method,
        headers: { Authorization: `Bearer ${key}`, "Content-Type": "application/json" },
        body: body && JSON.stringify(body),
        redirect: "error",
        signal: AbortSignal.timeout(timeoutMs),
      });
      // Read even when it is of no use, which frees the connection for the next call.
      const text = await response.text();
      if (!response.ok) throw new Error(`Its status was ${response.status}`);
      const result = answer.validate(JSON.parse(text), { stripUnknown: true });
      if (result.error) throw new Error(result.error.message);
      return result.value;
    } catch (cause) {
      throw new NoAnswer(`The ${name} gave no answer`, { cause });
    } finally {
      this.#openCalls--;
    }
  }
}
