import { Sheet } from "@/components/sheet";
import { Skeleton } from "@/components/skeleton";
import { closeZoneSheet, useZoneDraft } from "../lib/zone-draft";

export function ZoneSheet() {
  const { draft } = useZoneDraft();
  if (!draft) return null;
  return (
    <Sheet title={draft.zoneCode} onClose={closeZoneSheet}>
      <Skeleton />
    </Sheet>
  );
}
