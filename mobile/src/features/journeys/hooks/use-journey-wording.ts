import { isRide, type Journey } from "@orloj/common";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";

export function useJourneyWording({
  departAt,
  arriveAt,
  durationMin,
  transfers,
  sections,
}: Journey) {
  const t = useRowTranslation("journeys");
  const format = useFormat();
  const walkedM = sections.reduce((sum, one) => sum + (isRide(one) ? 0 : one.distanceM), 0);
  const changes = transfers === 0 ? t("direct") : t("transfers", { count: transfers });
  const onFoot = t("onFoot", { distance: format.distance(walkedM) });
  return {
    times: `${format.clockTime(departAt)} – ${format.clockTime(arriveAt)}`,
    duration: format.duration(durationMin),
    effort: [sections.some(isRide) && changes, walkedM > 0 && onFoot].filter(Boolean).join(" · "),
  };
}
