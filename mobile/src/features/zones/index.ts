export { useNearbyZones, useZone, useZoneQueries } from "./api/zone-queries";
export { WeekHours } from "./components/week-hours";
export { ZoneBadge } from "./components/zone-badge";
export { ZoneTile } from "./components/zone-tile";
export { useZoneWording } from "./hooks/use-zone-wording";
export { ZONE_TONES } from "./lib/zone-tones";
