import { useMemo } from "react";
import { useOnline } from "@/hooks/use-online";
import { useNextDepartures } from "../api/transit";
import { toRow } from "../lib/board";

/** The next departures with their delays. Once they can't be refreshed there are none. */
export function useLiveRows(stopId: string, limit?: number) {
  const { data, isError, error, refetch } = useNextDepartures(stopId, limit);
  const isLost = !useOnline() || isError;
  const board = isLost ? undefined : data;
  const rows = useMemo(() => board?.departures.map(toRow) ?? [], [board]);
  return { board, rows, isLost, error, refetch };
}
