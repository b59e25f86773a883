import { expect, test, vi } from "vitest";
import { useIdentity } from "../identity";
import { createApi } from "./api";
import { Refusal, Unreachable } from "./errors";
import { TokenKeeper } from "./token-keeper";

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));

const signInRequired = () => new Refusal(401, { code: "SIGN_IN_REQUIRED" });
const tokensOf = (sub, serial) => ({
  accessToken: `h.${btoa(JSON.stringify({ sub, serial, exp: 900 }))}.s`,
  refreshToken: `refresh ${serial}`,
});

/** Jana is signed in, with an access token that the server no longer takes. */
async function phoneWith(refresh) {
  const stored = new Map();
  const secrets = {
    get: async (key) => stored.get(key) ?? null,
    set: async (key, value) => void stored.set(key, value),
    remove: async (key) => void stored.delete(key),
  };
  const transport = vi.fn(async (key, _request, accessToken) => {
    if (key === "POST /auth/refresh") return refresh();
    if (key === "POST /auth/logout") throw new Unreachable();
    if (accessToken === tokensOf("jana", 1).accessToken) throw signInRequired();
    return "answer";
  });
  const start = () => new TokenKeeper({ secrets, transport, clock: { now: () => new Date(0) } });
  const tokens = start();
  await tokens.signIn(tokensOf("jana", 1));
  const getMe = () => createApi(transport, tokens).callAsUser("GET /me", {});
  return { tokens, stored, start, getMe };
}

test("five requests that get a 401 together share one refresh", async () => {
  const refresh = vi.fn().mockResolvedValue(tokensOf("jana", 2));
  const { getMe, start } = await phoneWith(refresh);
  expect(await Promise.all(Array.from({ length: 5 }, getMe))).toEqual(Array(5).fill("answer"));
  expect(refresh).toHaveBeenCalledOnce();

  const restarted = start();
  await restarted.restore();
  expect(restarted.refreshToken).toBe("refresh 2");
});

test.each([new Unreachable(), new Refusal(500, { code: "INTERNAL" }), new Refusal(401, {})])(
  "a refresh that fails with %s leaves the user signed in",
  async (failure) => {
    const refresh = vi.fn().mockRejectedValueOnce(failure).mockResolvedValue(tokensOf("jana", 2));
    const { getMe } = await phoneWith(refresh);
    await expect(getMe()).rejects.toBe(failure);
    expect(useIdentity.getState().userId).toBe("jana");
    expect(await getMe()).toBe("answer");
  },
);

test("a refresh that the server refuses signs the user out", async () => {
  const { getMe, stored } = await phoneWith(() => Promise.reject(signInRequired()));
  await expect(getMe()).rejects.toBeInstanceOf(Refusal);
  expect(useIdentity.getState()).toMatchObject({ userId: null, wasSignedOut: true });
  expect(stored.size).toBe(0);
});

test("signing out offline holds, even when a refresh answers afterwards", async () => {
  const phone = await phoneWith(() => phone.tokens.signOut().then(() => tokensOf("jana", 2)));
  await expect(phone.getMe()).rejects.toBeInstanceOf(Refusal);
  expect(useIdentity.getState()).toMatchObject({ userId: null, wasSignedOut: false });
  expect(phone.stored.size).toBe(0);
});

test("one user's refused request isn't repeated as the next user", async () => {
  const { tokens } = await phoneWith(vi.fn());
  await tokens.signIn(tokensOf("petr", 1));
  await expect(tokens.accessToken(tokensOf("jana", 1).accessToken)).rejects.toBeInstanceOf(Refusal);
  expect(useIdentity.getState().userId).toBe("petr");
});

test("an answer that comes after the user has changed reaches nobody", async () => {
  const { tokens } = await phoneWith(vi.fn());
  const slowServer = () => tokens.signIn(tokensOf("petr", 1)).then(() => "Jana's car");
  await expect(createApi(slowServer, tokens).callAsUser("POST /vehicles", {})).rejects.toEqual(
    signInRequired(),
  );
});
