import type { ZoneType } from "./contract";

const STREET_CODE = /^p\s*(\d{1,2})[\s\-‐‑–—./_]*(\d{4})$/i;

/** Writes a street sign's code as the city does: `p4 0108` is P4-0108. Other codes are trimmed. */
export const normaliseZoneCode = (typed: string): string =>
  typed.normalize("NFC").trim().replace(STREET_CODE, "P$1-$2");

export const isCarPark = (type: ZoneType): boolean => type === "pr" || type === "mall";

/** Two codes with the same key name the same zone. */
export const zoneCodeKey = (typed: string): string => normaliseZoneCode(typed).toLowerCase();
