import { distanceM, type LatLon } from "@orloj/common";
import { MAX_CIRCLES, MIN_RADIUS_M, type Circle, type Geofences } from "@/lib/geofences";
import type { Permission } from "@/lib/push-gateway";

const placeOf = ({ coords }: GeolocationPosition): LatLon => ({
  lat: coords.latitude,
  lon: coords.longitude,
});

const askBrowser = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: Infinity }),
  ).then(placeOf);

async function permission(): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

/** Follows the browser's position, within a phone's limits and with a phone's habits. */
export function createBrowserGeofences(): Geofences {
  let handleCrossing: (() => Promise<void>) | undefined;
  let watcher: number | undefined;
  let latest: LatLon | undefined;

  function follow(circles: Circle[]): number {
    // As on a phone, the first fix after registering reports a crossing too.
    let before: string | undefined;
    return navigator.geolocation.watchPosition((position) => {
      const place = (latest = placeOf(position));
      const inside = circles.map((circle) => distanceM(place, circle) <= circle.radiusM).join();
      if (inside !== before) void handleCrossing?.();
      before = inside;
    });
  }

  return {
    permission,
    requestPermission: () =>
      askBrowser().then(
        () => "granted",
        () => "denied",
      ),
    locate: async () => latest ?? askBrowser(),
    onCrossing: (handle) => (handleCrossing = handle),
    watch(circles) {
      if (circles.length > MAX_CIRCLES || circles.some(({ radiusM }) => radiusM < MIN_RADIUS_M)) {
        throw new Error("A phone would not watch these circles");
      }
      if (watcher !== undefined) navigator.geolocation.clearWatch(watcher);
      if (circles.length > 0) watcher = follow(circles);
      else watcher = latest = undefined;
      return Promise.resolve();
    },
  };
}
