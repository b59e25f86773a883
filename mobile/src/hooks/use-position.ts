import type { LatLon } from "@orloj/common";
import { useFocusEffect } from "@react-navigation/native";
import { useEffect } from "react";
import {
  claimPrecision,
  followPosition,
  useWhereabouts,
  type Fix,
  type LocationAccess,
} from "@/lib/position";
import { useRuntime } from "./use-runtime";

function useFollowed<Key extends "access" | "fix" | "position">(key: Key) {
  const { deviceClock } = useRuntime();
  useEffect(() => followPosition(deviceClock), [deviceClock]);
  return useWhereabouts((whereabouts) => whereabouts[key]);
}

/** Where the user is, give or take a stride of 20 m. It never prompts: `askForLocation` does. */
export const usePosition = (): LatLon | undefined => useFollowed("position");

/** The latest fix. It changes about every second, so call it in a leaf. */
export const useFix = (): Fix | undefined => useFollowed("fix");

/** Has fixes tell one kerb from the next, for as long as the caller's page is in front. */
export const usePreciseFixes = (): void => useFocusEffect(claimPrecision);

export const useLocationAccess = (): LocationAccess => useFollowed("access");
