import { randomUUID } from "node:crypto";
import { API_BASE_PATH } from "@orloj/common";
import { startBackend } from "../../../dev/backend";
import { createThrowawayDatabase } from "../../../dev/database";
import { ALL_SWITCHES_OFF } from "../../../dev/stand-ins/stand-in";

/** A Monday at 10:00 in Prague. Every test starts then, whatever the real time is. */
export const MONDAY_MORNING = new Date("2027-01-11T10:00:00+01:00");

export const PASSWORD = "correct horse battery";

/** The whole server and its stand-ins, on a database of their own. */
export async function startTestBackend(options = {}) {
  const database = options.database ?? (await createThrowawayDatabase());
  const backend = await startBackend({
    databaseUrl: database.url,
    now: MONDAY_MORNING,
    ...options,
    environment: {
      LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
      DATABASE_POOL_SIZE: "8",
      ...options.environment,
    },
  });
  const { clock, switches, mail, money } = backend.standIns;
  const guest = apiClient(backend.url);

  return {
    ...backend,
    db: backend.server.cradle.db,
    clock,
    mail,
    guest,
    ledger: money.ledger,
    setSwitches: (on = {}) => Object.assign(switches, ALL_SWITCHES_OFF, on),
    clientWith: (accessToken) => apiClient(backend.url, { accessToken }),
    /** A new account, and a client that stays signed in to it when the clock jumps. */
    async register(account = {}) {
      const credentials = {
        email: `${randomUUID()}@example.test`,
        password: PASSWORD,
        locale: "en",
        ...account,
      };
      const { status, body } = await guest.post("/auth/register", credentials);
      if (status >= 300) throw new Error(`Registering failed: ${JSON.stringify(body)}`);
      return { ...apiClient(backend.url, body), ...credentials, id: body.user.id, tokens: body };
    },
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}

function apiClient(url, tokens = {}) {
  async function send(method, path, body, headers) {
    const response = await fetch(url + API_BASE_PATH + path, {
      method,
      headers: {
        ...(body && { "Content-Type": "application/json" }),
        ...(tokens.accessToken && { Authorization: `Bearer ${tokens.accessToken}` }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  let renewal;
  async function call(...request) {
    const answer = await send(...request);
    if (answer.status !== 401 || !tokens.refreshToken) return answer;
    renewal ??= send("POST", "/auth/refresh", { refreshToken: tokens.refreshToken });
    const renewed = await renewal;
    renewal = undefined;
    if (renewed.status !== 200) return answer;
    Object.assign(tokens, renewed.body);
    return send(...request);
  }

  return {
    call,
    get: (path, headers) => call("GET", path, undefined, headers),
    post: (path, body, headers) => call("POST", path, body, headers),
    put: (path, body) => call("PUT", path, body),
    patch: (path, body) => call("PATCH", path, body),
    delete: (path, body) => call("DELETE", path, body),
  };
}
