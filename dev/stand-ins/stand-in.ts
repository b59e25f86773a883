import type { Clock } from "@orloj/common";
import type { Express } from "express";
import type { Sql } from "../../server/src/db/database";

export const ALL_SWITCHES_OFF = {
  apiDelayMs: 0,
  apiDown: false,
  gatewayDelayMs: 0,
  gatewayDown: false,
  gatewayLosesReplies: false,
  declineCards: false,
  registryRefuses: false,
  registryDown: false,
  mailDown: false,
  feedsDown: false,
};
export type Switches = typeof ALL_SWITCHES_OFF;

/** What every stand-in is given. */
export interface StandInContext {
  /** The stand-ins' shared web server, on which each mounts its routes. */
  app: Express;
  url: string;
  /** A connection of the stand-ins' own, for `KeptMap`. */
  sql: Sql;
  clock: Clock;
  /** Changed in place, so read a switch when it matters. */
  switches: Switches;
  cityFolder: string;
}

/** The server settings that point at a stand-in. */
export type StandInSettings = Record<string, string>;
