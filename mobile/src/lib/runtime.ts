import type { Clock, Locale } from "@orloj/common";
import { createContext } from "react";
import { createApi, type Api } from "./api/api";
import { TokenKeeper } from "./api/token-keeper";
import { createTransport } from "./api/transport";
import { createFormat, type Format } from "./format";
import { i18n } from "./i18n";
import { ServerClock } from "./server-clock";
import type { Services } from "./services";

/** The device's services, and what the app builds on them. */
export interface Runtime extends Services {
  api: Api;
  clock: Clock;
  formats: Record<Locale, Format>;
  tokens: TokenKeeper;
}

export function createRuntime(services: Services): Runtime {
  const clock = new ServerClock(services.deviceClock);
  const transport = createTransport(services.serverUrl, clock);
  const tokens = new TokenKeeper({ secrets: services.secrets, transport, clock });
  const formatIn = (locale: Locale) => createFormat(locale, i18n.getFixedT(locale), clock);
  const formats = { cs: formatIn("cs"), en: formatIn("en") };
  return { ...services, clock, formats, tokens, api: createApi(transport, tokens) };
}

export const RuntimeContext = createContext<Runtime | undefined>(undefined);
