import { createStoredState } from "@/lib/stored-state";

/** Whoever needs a step-free journey once needs it every time. */
export const useJourneyPreferences = createStoredState("journeys", { stepFree: false });
