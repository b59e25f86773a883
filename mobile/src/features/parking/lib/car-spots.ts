import {
  addMinutes,
  distanceM,
  distanceToZoneM,
  isCarPark,
  type LatLon,
  type ParkingSession,
  type Zone,
} from "@orloj/common";
import { useWhereabouts } from "@/lib/position";
import { createStoredState } from "@/lib/stored-state";

const USABLE_ACCURACY_M = 100;
const NEAR_STREET_ZONE_M = 60;
// A car park is known only by one point.
const NEAR_CAR_PARK_M = 250;
// Each step of this length plans the way back afresh.
const NOTICED_MOVE_M = 50;
// A driver who is late still has to find the car.
const OVERSTAY_MIN = 120;

interface CarSpots {
  /** Where each session's car stands. It is never sent anywhere. */
  bySession: Record<string, LatLon & { forgetAt: number }>;
  /** Stored, so that the time to leave outlives a restart in the metro. */
  driverLastSeen?: LatLon;
}

export const useCarSpots = createStoredState<CarSpots>(
  "car-spots",
  { bySession: {} },
  { personal: true },
);

/** Where the car stands, unless the driver is paying from somewhere else. */
export function carSpotIn(zone: Zone, replacedSessionId = ""): LatLon | undefined {
  const { fix } = useWhereabouts.getState();
  const here =
    fix && fix.accuracyM <= USABLE_ACCURACY_M ? { lat: fix.lat, lon: fix.lon } : undefined;
  const reachM = isCarPark(zone.type) ? NEAR_CAR_PARK_M : NEAR_STREET_ZONE_M;
  return [useCarSpots.getState().bySession[replacedSessionId], here].find(
    (spot) => spot && distanceToZoneM(spot, zone.polygon) <= reachM,
  );
}

export function rememberCarSpot(session: ParkingSession, { lat, lon }: LatLon): void {
  const forgetAt = addMinutes(session.startAt, session.maxStayMin + OVERSTAY_MIN).getTime();
  useCarSpots.setState(({ bySession, driverLastSeen }) => ({
    // Known at once, so that the session's page opens with its way back.
    driverLastSeen: driverLastSeen ?? useWhereabouts.getState().position,
    bySession: { ...bySession, [session.id]: { lat, lon, forgetAt } },
  }));
}

/** Follows the driver while there is a car to return to, and forgets all that no longer serves. */
export function updateCarSpots(
  running: ParkingSession[],
  driver: LatLon | undefined,
  now: number,
): void {
  const { bySession, driverLastSeen } = useCarSpots.getState();
  const kept = Object.entries(bySession).filter(([, { forgetAt }]) => forgetAt > now);
  const hasMoved =
    driver && (!driverLastSeen || distanceM(driver, driverLastSeen) >= NOTICED_MOVE_M);
  const latest = hasMoved ? driver : driverLastSeen;
  const seen = running.length + kept.length > 0 ? latest : undefined;
  if (seen === driverLastSeen && kept.length === Object.keys(bySession).length) return;
  useCarSpots.setState({ bySession: Object.fromEntries(kept), driverLastSeen: seen });
}
