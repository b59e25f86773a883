import {
  CITY_CENTRE,
  distanceM,
  isCarPark,
  type Bbox,
  type ZoneCollection,
  type ZoneFeature,
} from "@orloj/common";
import { useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useZoneQueries } from "@/features/zones";
import { usePosition } from "@/hooks/use-position";
import { keptOnPhone } from "@/lib/query-cache";
import { cellsOf } from "../lib/grid";

// Only cells this near are saved. Browsing the city would crowd saved timetables off the phone.
const KEPT_WITHIN_M = 1000;

const NONE: ZoneFeature[] = [];

// React Query hands back the same `loaded` for as long as no cell's content changes.
const combine = (cells: UseQueryResult<ZoneCollection>[]) => ({
  loaded: cells.flatMap(({ data }) => data ?? []),
  retries: cells.filter(({ isError }) => isError).map(({ refetch }) => refetch),
  isComplete: cells.every(({ data }) => data !== undefined),
});

/** The street zones around an area, with all of the city's car parks. */
export function useZonesIn(area: Bbox | undefined) {
  const queries = useZoneQueries();
  const user = usePosition() ?? CITY_CENTRE;
  const isNearUser = ([west, south, east, north]: Bbox) =>
    distanceM(user, { lat: (south + north) / 2, lon: (west + east) / 2 }) < KEPT_WITHIN_M;

  const carParks = useQuery(queries.carParks());
  const { loaded, retries, isComplete } = useQueries({
    queries: (area ? cellsOf(area) : []).map((cell) => ({
      ...queries.inArea(cell),
      ...(isNearUser(cell) && keptOnPhone),
    })),
    combine,
  });

  const streetZones = useMemo(() => {
    // A zone that crosses a cell's edge comes with both cells.
    const byCode = new Map<string, ZoneFeature>();
    for (const { features } of loaded)
      for (const zone of features)
        if (!isCarPark(zone.properties.type)) byCode.set(zone.properties.code, zone);
    return [...byCode.values()];
  }, [loaded]);

  const failed = carParks.isError ? [...retries, carParks.refetch] : retries;
  return {
    streetZones,
    carParks: carParks.data?.features ?? NONE,
    isComplete,
    /** Given only while something has failed to load. */
    retry: failed.length > 0 ? () => failed.forEach((refetch) => void refetch()) : undefined,
  };
}
