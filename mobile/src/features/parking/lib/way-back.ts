import {
  distanceM,
  isRide,
  MINUTE_MS,
  SECOND_MS,
  walkingMinutes,
  type Journey,
  type LatLon,
} from "@orloj/common";

/** For reaching the car before the time runs out, and not as it does. */
const SPARE_MIN = 2;
const AT_THE_CAR_M = 50;
const WORTH_A_RIDE_MIN = 10;

interface Whereabouts {
  driver: LatLon;
  car: LatLon;
  /** Journeys are planned to here, so that the server never learns where exactly the car is. */
  zone: LatLon;
  endAt: number;
}

export interface WayBack {
  from: LatLon;
  distanceM: number;
  isAtTheCar: boolean;
  walk: { minutes: number; leaveAt: number };
  /** The last ride that is in time, if it lets the driver stay longer than walking would. */
  ride?: Journey;
  leaveAt: number;
}

/** When a ride has to reach the zone. Undefined for a distance that is simply walked. */
export function rideDeadline({ driver, car, zone, endAt }: Whereabouts): number | undefined {
  if (walkingMinutes(distanceM(driver, car)) <= WORTH_A_RIDE_MIN) return undefined;
  return endAt - (SPARE_MIN + walkingMinutes(distanceM(zone, car))) * MINUTE_MS;
}

/** A brisk walk may still catch a ride, until its first vehicle has left. */
export function isMissed({ sections }: Journey, now: number): boolean {
  const first = sections.find(isRide);
  return (
    first !== undefined && Date.parse(first.departAt) + (first.delaySec ?? 0) * SECOND_MS < now
  );
}

export function planWayBack(
  { driver, car, endAt }: Whereabouts,
  journeys: Journey[] = [],
): WayBack {
  const metres = distanceM(driver, car);
  const minutes = walkingMinutes(metres);
  const walk = { minutes, leaveAt: endAt - (SPARE_MIN + minutes) * MINUTE_MS };
  const [ride] = journeys
    .filter(({ sections }) => sections.some(isRide))
    .filter(({ departAt }) => Date.parse(departAt) > walk.leaveAt)
    .sort((a, b) => Date.parse(b.departAt) - Date.parse(a.departAt));
  const leaveAt = ride ? Date.parse(ride.departAt) : walk.leaveAt;
  return {
    from: driver,
    distanceM: metres,
    isAtTheCar: metres <= AT_THE_CAR_M,
    walk,
    ride,
    leaveAt,
  };
}
