import { distanceM, type LatLon, type LiveVehicle } from "@orloj/common";
import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { LIVE_POLL_MS } from "../api/transit";

const FRAME_MS = 125;
// Every frame sends the map all vehicles anew. With more in view, a poll's move is too small to see.
const MOST_THAT_GLIDE = 150;
const LONGEST_GLIDE_M = 1000;

/** Moves each vehicle from where it is drawn to its new position, over the time to the next poll. */
export function useGliding(vehicles: LiveVehicle[]): LiveVehicle[] {
  const isStill = useReducedMotion() || vehicles.length > MOST_THAT_GLIDE;
  const [drawn, setDrawn] = useState(vehicles);
  const drawnPositions = useEffectEvent(
    () => new Map<string, LatLon>(drawn.map((vehicle) => [vehicle.id, vehicle])),
  );

  useEffect(() => {
    if (isStill) return;
    const origins = drawnPositions();
    const glides = vehicles.map((to) => {
      const from = origins.get(to.id) ?? to;
      return { from: distanceM(from, to) > LONGEST_GLIDE_M ? to : from, to };
    });
    const anyMoves = glides.some(({ from, to }) => distanceM(from, to) > 0);

    let frame = 0;
    const timer = setInterval(() => {
      const progress = anyMoves ? Math.min(1, (++frame * FRAME_MS) / LIVE_POLL_MS) : 1;
      const between = (from: number, to: number) => to - (to - from) * (1 - progress);
      setDrawn(
        glides.map(({ from, to }) => ({
          ...to,
          lat: between(from.lat, to.lat),
          lon: between(from.lon, to.lon),
        })),
      );
      if (progress === 1) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [vehicles, isStill]);

  return isStill ? vehicles : drawn;
}
