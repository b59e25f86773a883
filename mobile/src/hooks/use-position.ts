import type { LatLon } from "@orloj/common";

export const usePosition = (): LatLon | undefined => undefined;
