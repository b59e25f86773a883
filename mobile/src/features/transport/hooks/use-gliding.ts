import { distanceM, type LiveVehicle } from "@orloj/common";
import { useEffect, useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useEnclosingMap } from "@/components/map/map-context";
import { LIVE_POLL_MS } from "../api/transit";

const FRAME_MS = 125;
// Every frame sends the map all vehicles anew. With more in view, a poll's move is too small to see.
const MOST_THAT_GLIDE = 150;
const LONGEST_GLIDE_M = 1000;

interface Glide {
  from: LiveVehicle[];
  to: LiveVehicle[];
  /** From 0 to 1. */
  progress: number;
}

/** Moves each vehicle from where it is drawn to its new position, over the time to the next poll. */
export function useGliding(vehicles: LiveVehicle[]): LiveVehicle[] {
  const isStill = useReducedMotion() || vehicles.length > MOST_THAT_GLIDE;
  const [glide, setGlide] = useState<Glide>({ from: [], to: vehicles, progress: 1 });
  const drawn = useMemo(() => positionsIn(glide), [glide]);
  if (glide.to !== vehicles)
    setGlide({ from: drawn, to: vehicles, progress: isStill || drawn.length === 0 ? 1 : 0 });

  const isUnderWay = useEnclosingMap().inFront && glide.progress < 1;
  useEffect(() => {
    if (!isUnderWay) return;
    let lastFrameAt = performance.now();
    const timer = setInterval(() => {
      // A busy phone skips frames, and its vehicles shouldn't fall behind.
      const step = (performance.now() - lastFrameAt) / LIVE_POLL_MS;
      lastFrameAt = performance.now();
      setGlide((last) => ({ ...last, progress: last.progress + step }));
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isUnderWay]);

  return drawn;
}

function positionsIn({ from, to, progress }: Glide): LiveVehicle[] {
  if (progress >= 1) return to;
  const starts = new Map(from.map((vehicle) => [vehicle.id, vehicle]));
  return to.map((end) => {
    const start = starts.get(end.id);
    if (!start || distanceM(start, end) > LONGEST_GLIDE_M) return end;
    return {
      ...end,
      lat: start.lat + (end.lat - start.lat) * progress,
      lon: start.lon + (end.lon - start.lon) * progress,
    };
  });
}
