import type { StandInContext, StandInSettings } from "./stand-in";

export function startMobilityFeeds(_context: StandInContext): Promise<StandInSettings> {
  return Promise.resolve({});
}
