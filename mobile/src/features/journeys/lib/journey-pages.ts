import { isRide, SECOND_MS, type Journey, type JourneyQuery } from "@orloj/common";

/** With neither, the journey leaves now. */
export type JourneyTime = Pick<JourneyQuery, "departAt" | "arriveBy">;

/** The same for a journey whatever delays do to its times, and for every walk all the way. */
export const journeyKey = ({ sections }: Journey): string =>
  sections
    .filter(isRide)
    .map(({ tripId, departAt }) => tripId + departAt)
    .join();

/** Where the next options begin: after the last to leave or, for arrive-by, before the first. */
export function timeBeyond(page: Journey[], asked: JourneyTime): JourneyTime | undefined {
  const ridden = page.filter(({ sections }) => sections.some(isRide));
  if (ridden.length === 0) return undefined;
  const times = (field: "departAt" | "arriveAt") => ridden.map((one) => Date.parse(one[field]));
  return asked.arriveBy
    ? { arriveBy: new Date(Math.min(...times("arriveAt")) - SECOND_MS).toISOString() }
    : { departAt: new Date(Math.max(...times("departAt")) + SECOND_MS).toISOString() };
}

/** One list, with the journey nearest to the time that was asked for at the top. */
export function joinPages(pages: Journey[][], asked: JourneyTime): Journey[] {
  const journeys = pages.flatMap((page) => (asked.arriveBy ? [...page].reverse() : page));
  const keys = journeys.map(journeyKey);
  return journeys.filter((journey, index) => keys.indexOf(journeyKey(journey)) === index);
}
