import {
  clockMinutesBetween,
  isRide,
  MINUTE_MS,
  SECOND_MS,
  type Instant,
  type Journey,
  type JourneySection,
  type RideSection,
  type RideStatus,
  type WalkSection,
} from "@orloj/common";

export type LiveRide = RideSection & RideStatus;

export interface LiveJourney extends Journey {
  sections: (WalkSection | LiveRide)[];
}

const delayed = (instant: Instant, delaySec = 0): number =>
  Date.parse(instant) + delaySec * SECOND_MS;

export const expectedDeparture = (section: JourneySection): number =>
  delayed(section.departAt, isRide(section) ? section.delaySec : 0);

export const expectedArrival = (section: JourneySection): number =>
  delayed(section.arriveAt, isRide(section) ? section.arrivalDelaySec : 0);

const sectionMs = ({ departAt, arriveAt }: JourneySection): number =>
  Date.parse(arriveAt) - Date.parse(departAt);

export const sectionMinutes = (section: JourneySection): number =>
  Math.max(1, Math.round(sectionMs(section) / MINUTE_MS));

const span = (fromMs: number, untilMs: number) => ({
  departAt: new Date(fromMs).toISOString(),
  arriveAt: new Date(untilMs).toISOString(),
});

/** Takes the newest status of each ride, where there is one, and moves the walks to match. */
export function withStatuses(journey: Journey, statuses: (RideStatus | undefined)[]): LiveJourney {
  const rides = journey.sections.filter(isRide);
  const sections = journey.sections
    .map((section) => {
      const status = isRide(section) && statuses[rides.indexOf(section)];
      if (!status) return section;
      const { delaySec, arrivalDelaySec, disruption } = status;
      return { ...section, delaySec, arrivalDelaySec, disruption };
    })
    .map((section, index, all) => {
      if (isRide(section)) return section;
      const [before, after] = [all[index - 1], all[index + 1]];
      const lengthMs = sectionMs(section);
      const startMs = before
        ? expectedArrival(before)
        : after && expectedDeparture(after) - lengthMs;
      return startMs === undefined ? section : { ...section, ...span(startMs, startMs + lengthMs) };
    });

  const departMs = Math.min(...sections.map(expectedDeparture));
  const arriveMs = Math.max(...sections.map(expectedArrival));
  const durationMin = clockMinutesBetween(departMs, arriveMs);
  return { ...journey, ...span(departMs, arriveMs), durationMin, sections };
}

/** The time left on the platform before a ride that one changes to. Below zero, it is missed. */
export function spareMsBefore({ sections }: Journey, ride: RideSection): number | undefined {
  const before = sections[sections.indexOf(ride) - 1];
  const isChange = ride !== sections.find(isRide) && ride.connection !== "stayAboard";
  return before && isChange ? expectedDeparture(ride) - expectedArrival(before) : undefined;
}

/** The first ride that can no longer be taken as planned. */
export function findTrouble(journey: LiveJourney) {
  for (const ride of journey.sections.filter(isRide)) {
    if (ride.disruption) return { ride, kind: ride.disruption };
    if ((spareMsBefore(journey, ride) ?? 0) < 0) return { ride, kind: "missed" } as const;
  }
  return undefined;
}
