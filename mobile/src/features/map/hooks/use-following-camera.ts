import { CITY_CENTRE, distanceM, SECOND_MS, type LatLon } from "@orloj/common";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { useHasWaited } from "@/hooks/use-has-waited";
import { useLocationAccess, usePosition } from "@/hooks/use-position";
import { metresPerPoint, ZOOM } from "@/lib/map/camera";
import type { MapHandle, Viewport } from "@/lib/map/map-engine";

export const OPENING_CAMERA = { centre: CITY_CENTRE, zoom: ZOOM.street };

const FIRST_FIX_WAIT_MS = SECOND_MS;
const CENTRED_WITHIN_POINTS = 8;

const isCentredOn = ({ centre, zoom }: Viewport, place: LatLon): boolean =>
  distanceM(centre, place) < CENTRED_WITHIN_POINTS * metresPerPoint(centre.lat, zoom);

/** Keeps the map on the user until they pan away, and again once they ask to be shown. */
export function useFollowingCamera(map: RefObject<MapHandle | null>) {
  const position = usePosition();
  const access = useLocationAccess();
  const [viewport, setViewport] = useState<Viewport>();
  const [isFollowing, setFollowing] = useState(true);
  const followed = useRef(OPENING_CAMERA.centre);

  function centreOn(centre: LatLon, zoom: number) {
    followed.current = centre;
    map.current?.flyTo({ centre, zoom });
  }

  const zoom = viewport?.zoom ?? OPENING_CAMERA.zoom;
  const follow = useEffectEvent((to: LatLon) => {
    if (isFollowing) centreOn(to, zoom);
  });
  useEffect(() => {
    if (position) follow(position);
  }, [position]);

  const hasWaited = useHasWaited(FIRST_FIX_WAIT_MS);
  const expectsFix = access === "checking" || access === "granted";
  const isOnUser = Boolean(viewport && position && isCentredOn(viewport, position));

  return {
    /** Undefined while the map is about to leave its opening view, which then loads nothing. */
    viewport: hasWaited || !expectsFix || isOnUser ? viewport : undefined,
    followsUser: isFollowing && position !== undefined,
    onViewportChange: (next: Viewport) => {
      setViewport(next);
      setFollowing(isCentredOn(next, followed.current));
    },
    showUser: () => {
      setFollowing(true);
      if (position) centreOn(position, Math.max(zoom, ZOOM.street));
    },
  };
}
