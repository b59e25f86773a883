import type { ZoneType } from "@orloj/common";
import type { Tone } from "@/constants/palette";

export const ZONE_TONES: Record<ZoneType, Tone> = {
  residential: "zoneBlue",
  mixed: "zonePurple",
  visitor: "zoneOrange",
  pr: "accent",
  mall: "accent",
};
