import type { Cradle } from "../../../server/src/container";
import type { StandInContext, StandInSettings } from "../stand-in";

export function startTransitFeeds(_context: StandInContext): {
  settings: StandInSettings;
  follow: (server: Cradle) => void;
} {
  return { settings: {}, follow: () => undefined };
}
