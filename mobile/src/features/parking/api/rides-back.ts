import { MINUTE_MS, type LatLon, type ParkingSession } from "@orloj/common";
import { queryOptions, skipToken, type QueryClient } from "@tanstack/react-query";
import { journeysQuery } from "@/features/journeys";
import type { Api } from "@/lib/api/api";
import { keptOnPhone, PERSONAL } from "@/lib/query-cache";

const RIDES_BACK = [PERSONAL, "rides back"];

/** Its key leaves out the driver's position, so the last plan stands for as long as a new one fails. */
export const ridesBackQuery = (
  api: Api,
  { id, zoneName, position }: ParkingSession,
  { from, deadline }: { from?: LatLon; deadline?: number | "soonest" },
) =>
  queryOptions({
    queryKey: [...RIDES_BACK, id, deadline],
    queryFn:
      from && deadline
        ? ({ client }) =>
            client.query(
              journeysQuery(api, {
                origin: { name: "", ...from },
                destination: { name: zoneName, ...position },
                arriveBy: deadline === "soonest" ? undefined : new Date(deadline).toISOString(),
              }),
            )
        : skipToken,
    meta: keptOnPhone.meta,
    refetchInterval: MINUTE_MS,
  });

export const replanRidesBack = (client: QueryClient): void =>
  void client.invalidateQueries({ queryKey: RIDES_BACK });
