import {
  API_BASE_PATH,
  SECOND_MS,
  SERVER_TIME_HEADER,
  splitRouteKey,
  type RouteKey,
} from "@orloj/common";
import { useConnection } from "../connection";
import type { ServerClock } from "../server-clock";
import type { DownloadedFile } from "../services";
import { Refusal, Unreachable } from "./errors";

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const OUTAGE_STATUSES = [502, 503, 504];

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiRequest extends CallOptions {
  params?: object;
  query?: object;
  headers?: object;
  body?: object;
}

export type Transport = (
  key: RouteKey,
  request: ApiRequest,
  accessToken?: string,
) => Promise<unknown>;

export function createTransport(serverUrl: string, clock: ServerClock): Transport {
  return async (key, request, accessToken) => {
    const { headers, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const giveUp = new AbortController();
    const timer = setTimeout(() => giveUp.abort(), timeoutMs);
    signal?.addEventListener("abort", () => giveUp.abort());
    const correctClock = clock.startReading();

    let response, answer;
    try {
      response = await fetch(serverUrl + API_BASE_PATH + addressOf(key, request), {
        method: splitRouteKey(key).method,
        headers: {
          ...headers,
          ...(body && { "Content-Type": "application/json" }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        body: body && JSON.stringify(body),
        signal: giveUp.signal,
      });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) correctClock(Number(serverTime));
      answer = await readAnswer(response);
    } catch (cause) {
      if (!signal?.aborted) useConnection.setState({ serverAnswers: false });
      throw new Unreachable(`No answer to ${key}`, { cause });
    } finally {
      clearTimeout(timer);
    }

    const refusal = response.ok ? undefined : new Refusal(response.status, answer ?? {});
    // A 503 with a code of its own is about one service behind the server, not about the server.
    const isOutage =
      OUTAGE_STATUSES.includes(response.status) &&
      (refusal?.body.code ?? "UNAVAILABLE") === "UNAVAILABLE";
    useConnection.setState({ serverAnswers: !isOutage });
    if (isOutage) throw new Unreachable(`The server is down for ${key}`);
    if (refusal) throw refusal;
    return answer;
  };
}

function addressOf(key: RouteKey, { params = {}, query = {} }: ApiRequest): string {
  const encode = (value: unknown) => encodeURIComponent(String(value));
  const path = splitRouteKey(key).path.replace(/:(\w+)/g, (_, name: string) =>
    encode((params as Record<string, unknown>)[name]),
  );
  const pairs = Object.entries(query)
    // Kept on the phone as JSON, a first page's undefined cursor comes back as null.
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encode(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}

async function readAnswer(response: Response): Promise<unknown> {
  const contentType = response.headers.get("Content-Type");
  if (!contentType) return undefined;
  if (contentType.includes("json")) return response.json();
  // A Wi-Fi login page answers in the server's place.
  if (response.ok && contentType.includes("html")) throw new Error("A web page came instead");
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, Expo's fetch gives what it has of a download that broke off, and reports no error.
  if (bytes.length < Number(response.headers.get("Content-Length")))
    throw new Error("Only a part of the file came");
  const disposition = response.headers.get("Content-Disposition") ?? "";
  return {
    filename: /filename="?([^";]+)/.exec(disposition)?.[1] ?? "orloj",
    contentType,
    bytes,
  } satisfies DownloadedFile;
}
