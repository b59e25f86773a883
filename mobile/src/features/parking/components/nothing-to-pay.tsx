import { freeUntil, type Zone } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { RemindMeButton } from "@/features/alerts";
import { useFormat } from "@/hooks/use-format";

/** Stands in place of Pay outside the paid hours, and where the price is unknown. */
export function NothingToPay({ zone, now }: { zone: Zone; now: number }) {
  const { t } = useTranslation(["parking", "errors"]);
  const format = useFormat();
  if (!zone.tariff) return <Banner tone="warning" message={t("errors:ZONE_UNPRICED")} />;

  const paidFrom = freeUntil(zone.tariff, now);
  if (!paidFrom) return null;
  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={t("zone.freeNow")}
        message={t("zone.freeUntil", { time: format.time(paidFrom) })}
      />
      <RemindMeButton zoneCode={zone.code} paidFrom={paidFrom} />
    </>
  );
}
