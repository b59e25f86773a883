import { createStoredState } from "@/lib/stored-state";

/** Which of the optional layers are switched on. */
export const useMapLayers = createStoredState("map-layers", {
  vehicles: true,
  bikes: false,
  cars: false,
  chargers: false,
});
