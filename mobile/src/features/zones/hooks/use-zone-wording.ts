import { useMemo } from "react";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { createZoneWording, type ZoneWording } from "../lib/zone-wording";

export function useZoneWording(): ZoneWording {
  const t = useRowTranslation("zones");
  const format = useFormat();
  return useMemo(() => createZoneWording(t, format), [t, format]);
}
