import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { ErrorState } from "@/components/error-state";
import { RowGroup } from "@/components/row";
import { Skeleton } from "@/components/skeleton";
import { useSignedIn } from "@/hooks/use-signed-in";
import type { ZoneOffer } from "../hooks/use-zone-offer";
import { refundsNothing } from "../lib/stay";
import { changeZoneDraft } from "../lib/zone-draft";
import { CardRow, VehicleRow } from "./chooser-rows";
import { DurationPicker } from "./duration-picker";
import { OtherZoneRow } from "./other-zone-row";

/** What comes and goes stays above the stepper, which therefore never moves under the thumb. */
export function ZoneOrder({ offer, now }: { offer: ZoneOffer; now: number }) {
  const { t } = useTranslation("parking");
  const signedIn = useSignedIn();
  const { tariff, minutes, mostMin, endAt, amountMinor, isLocked } = offer;
  return (
    <>
      {refundsNothing(tariff, now, minutes) && <Banner message={t("zone.refundsNothing")} />}
      <DurationPicker
        minutes={minutes}
        mostMin={mostMin}
        endAt={endAt}
        amountMinor={amountMinor}
        disabled={isLocked}
        onChange={(chosen) => changeZoneDraft({ minutes: chosen })}
      />
      {signedIn && <Choices offer={offer} />}
    </>
  );
}

function Choices({ offer }: { offer: ZoneOffer }) {
  const { zone, vehicle, card, amountMinor, replaced, unloaded, isLocked } = offer;
  if (unloaded?.error) return <ErrorState error={unloaded.error} onRetry={unloaded.refetch} />;
  if (unloaded) return <Skeleton rows={2} />;
  return (
    <RowGroup>
      {replaced && (
        <OtherZoneRow
          zone={zone}
          around={replaced.position}
          disabled={isLocked}
          onChoose={(zoneCode) => changeZoneDraft({ zoneCode })}
        />
      )}
      <VehicleRow chooser={vehicle} disabled={isLocked} />
      <CardRow chooser={card} amountMinor={amountMinor} disabled={isLocked} />
    </RowGroup>
  );
}
