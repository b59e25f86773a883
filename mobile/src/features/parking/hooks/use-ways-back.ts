import { isRide, type ParkingSession } from "@orloj/common";
import { useQueries, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { useByClock } from "@/hooks/use-now";
import { useRuntime } from "@/hooks/use-runtime";
import { ridesBackQuery } from "../api/rides-back";
import { useCarSpots } from "../lib/car-spots";
import { isMissed, planWayBack, rideDeadline, type WayBack } from "../lib/way-back";

/** For each session, the way from where the driver was last seen. Undefined if they never were. */
export function useWaysBack(sessions: ParkingSession[]): (WayBack | undefined)[] {
  const { api } = useRuntime();
  const { bySession, driverLastSeen: driver } = useCarSpots();
  const trips = sessions.map(
    ({ id, position: zone, endAt }) =>
      driver && { driver, zone, car: bySession[id] ?? zone, endAt: Date.parse(endAt) },
  );
  const rides = useQueries({
    queries: sessions.map((session, index) => {
      const trip = trips[index];
      const deadline = trip && session.state === "active" ? rideDeadline(trip) : undefined;
      return ridesBackQuery(api, session, { from: driver, deadline });
    }),
  });
  return trips.map((trip, index) => trip && planWayBack(trip, rides[index]?.data));
}

/** One session's way back, with what it asks of the driver now. */
export function useWayBack(session: ParkingSession) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const [way] = useWaysBack([session]);
  const isDue = useByClock((now) => way !== undefined && now >= way.leaveAt);
  if (!way) return undefined;
  if (way.isAtTheCar) return { ...way, isDue: false, advice: t("wayBack.atTheCar") };
  const time = format.time(way.leaveAt);
  return { ...way, isDue, advice: isDue ? t("wayBack.leaveNow") : t("wayBack.leaveBy", { time }) };
}

/** The ride to take: the last one that is in time, or once that has gone, the next one there is. */
export function useRideBack(session: ParkingSession, { from, ride }: Partial<WayBack> = {}) {
  const { api } = useRuntime();
  const isLate = useByClock((now) => ride !== undefined && isMissed(ride, now));
  const { data: soonest = [] } = useQuery({
    ...ridesBackQuery(api, session, { from, deadline: "soonest" }),
    enabled: isLate,
  });
  // The plan may be a minute old, or far older with no signal.
  const nextIndex = useByClock((now) =>
    soonest.findIndex(
      ({ departAt, sections }) => Date.parse(departAt) >= now && sections.some(isRide),
    ),
  );
  return { isLate, ride: isLate ? soonest[nextIndex] : ride };
}
