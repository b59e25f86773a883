import { SECOND_MS, type Locale } from "@orloj/common";
import Joi from "joi";
import type { Settings } from "../config/settings";
import type { RegistryAnswer } from "../parking/answers";
import { ProviderClient, reasonText } from "./provider-client";

interface Registration {
  sessionId: string;
  revision: number;
  operatorId: string;
  zoneCode: string;
  plate: string;
  from: Date;
  /** Null withdraws the registration. */
  until: Date | null;
  locale: Locale;
}

/** The register of paid plates that wardens check. See docs/provider-contracts.md. */
export interface RegistryGateway {
  /** The same revision gives the same answer, and an older one never overwrites a newer. */
  put(registration: Registration): Promise<RegistryAnswer>;
}

const TIMEOUT_MS = 15 * SECOND_MS;

const answer = Joi.alternatives<RegistryAnswer>(
  Joi.object({ status: Joi.valid("accepted").required(), reference: Joi.string().required() }),
  Joi.object({ status: Joi.valid("refused").required(), reason: reasonText }),
);

export class HttpRegistryGateway implements RegistryGateway {
  readonly #client;

  constructor({ REGISTRY_URL: url, REGISTRY_KEY: key }: Settings) {
    this.#client = new ProviderClient({ name: "city registry", url, key, timeoutMs: TIMEOUT_MS });
  }

  put({ sessionId, ...body }: Registration): Promise<RegistryAnswer> {
    return this.#client.call({ method: "PUT", path: `/registrations/${sessionId}`, body, answer });
  }
}
