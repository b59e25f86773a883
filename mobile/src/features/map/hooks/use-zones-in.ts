import { isCarPark, type Bbox, type ZoneCollection, type ZoneFeature } from "@orloj/common";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useZoneQueries } from "@/features/zones";
import { keptOnPhone } from "@/lib/query-cache";
import { cellsOf } from "../lib/grid";

// React Query hands back the same `loaded` for as long as no cell's content changes.
const combine = (cells: UseQueryResult<ZoneCollection>[]) => ({
  loaded: cells.flatMap(({ data }) => data ?? []),
  retries: cells.filter(({ isError }) => isError).map(({ refetch }) => refetch),
  isComplete: cells.every(({ data }) => data !== undefined),
});

/** The street zones around an area, with all of the city's car parks. */
export function useZonesIn(area: Bbox | undefined) {
  const queries = useZoneQueries();
  const { loaded, retries, isComplete } = useQueries({
    queries: (area ? cellsOf(area) : []).map((cell) => ({
      ...queries.inArea(cell),
      ...keptOnPhone,
    })),
    combine,
  });

  const zones = useMemo(() => {
    // A zone that crosses a cell's edge comes with both cells.
    const byCode = new Map<string, ZoneFeature>();
    for (const { features } of loaded)
      for (const zone of features) byCode.set(zone.properties.code, zone);
    const all = [...byCode.values()];
    return {
      streetZones: all.filter(({ properties }) => !isCarPark(properties.type)),
      carParks: all.filter(({ properties }) => isCarPark(properties.type)),
    };
  }, [loaded]);

  const failed = retries;
  return {
    ...zones,
    isComplete,
    /** Given only while something has failed to load. */
    retry: failed.length > 0 ? () => failed.forEach((refetch) => void refetch()) : undefined,
  };
}
