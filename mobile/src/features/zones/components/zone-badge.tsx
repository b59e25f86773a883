import type { ZoneType } from "@orloj/common";
import { Badge } from "@/components/badge";
import { useZoneWording } from "../hooks/use-zone-wording";
import { ZONE_TONES } from "../lib/zone-tones";

export function ZoneBadge({ type }: { type: ZoneType }) {
  return <Badge label={useZoneWording().typeName(type)} tone={ZONE_TONES[type]} />;
}
