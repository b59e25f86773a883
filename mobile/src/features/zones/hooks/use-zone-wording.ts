import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { createZoneWording, type ZoneWording } from "../lib/zone-wording";

export function useZoneWording(): ZoneWording {
  const { t } = useTranslation("zones");
  const format = useFormat();
  return useMemo(() => createZoneWording(t, format), [t, format]);
}
