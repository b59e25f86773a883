import { MINUTE_MS } from "../prague-time";
import type { JourneySection, RideSection } from "./contract";

export const isRide = <Section extends JourneySection>(
  section: Section,
): section is Extract<Section, RideSection> => section.mode !== "walk";

/** Counted between the minutes that a clock shows, so that two times and their span agree. */
export const clockMinutesBetween = (fromMs: number, untilMs: number): number =>
  Math.floor(untilMs / MINUTE_MS) - Math.floor(fromMs / MINUTE_MS);
