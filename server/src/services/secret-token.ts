import { createHash, randomBytes } from "node:crypto";

export const mintToken = (): string => randomBytes(32).toString("hex");

/** Only this is stored. A token has 256 random bits, so it needs neither salt nor a slow hash. */
export const hashOfToken = (token: string): Buffer => createHash("sha256").update(token).digest();

export const looksLikeToken = (text: string): boolean => /^[0-9a-f]{64}$/.test(text);
