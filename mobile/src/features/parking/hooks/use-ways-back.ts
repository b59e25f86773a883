import type { LatLon, ParkingSession } from "@orloj/common";
import { useCarSpots } from "../lib/car-spots";
import { planWayBack, type WayBack } from "../lib/way-back";

/** For each session, the way from where the driver was last seen. Undefined if they never were. */
export function useWaysBack(sessions: ParkingSession[]): (WayBack | undefined)[] {
  const { bySession, driverLastSeen: driver } = useCarSpots();
  const trips = sessions.map(
    ({ id, position: zone, endAt }) =>
      driver && { driver, zone, car: bySession[id] ?? zone, endAt: Date.parse(endAt) },
  );
  return trips.map((trip) => trip && planWayBack(trip));
}
