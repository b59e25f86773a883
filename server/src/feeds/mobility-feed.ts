import { SECOND_MS, type Clock } from "@orloj/common";
import type { FeedSource } from "../config/feed.settings";
import type { FeedGateway, FeedLimits } from "../gateways/feed.gateway";

export const MOBILITY_LIMITS: FeedLimits = { maxBytes: 20e6, timeoutMs: 15 * SECOND_MS };

export interface MobilityFeedOptions {
  /** Starts the id of each record, since two providers may well use the same ids. */
  idPrefix: string;
  source: FeedSource;
  feedGateway: Pick<FeedGateway, "read">;
  clock: Clock;
}

/** One provider of shared vehicles or chargers. */
export interface MobilityFeed<Place> {
  readonly source: FeedSource;
  /** What was last read. A refresh that fails leaves it in place. */
  readonly places: readonly Place[];
  isDue(): boolean;
  refresh(stopping?: AbortSignal): Promise<void>;
}

/** A time for which a provider is left alone. */
export interface Pause {
  sinceMs: number;
  lengthMs: number;
}

/** A clock that was set back ends a pause too, or it would last for as long as the step. */
export function isOver(pause: Pause | undefined, clock: Clock): boolean {
  if (!pause) return true;
  const elapsedMs = clock.now().getTime() - pause.sinceMs;
  return elapsedMs < 0 || elapsedMs >= pause.lengthMs;
}
