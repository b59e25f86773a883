import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { QueryView } from "@/components/query-view";
import { Sheet } from "@/components/sheet";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { useZone, useZoneWording, ZoneBadge } from "@/features/zones";
import { usePreciseFixes } from "@/hooks/use-position";
import { useZoneOffer } from "../hooks/use-zone-offer";
import { closeZoneSheet, useZoneDraft, type ZoneDraft } from "../lib/zone-draft";
import { NothingToPay } from "./nothing-to-pay";
import { OfflineNotice } from "./payment-notice";
import { ZoneOrder } from "./zone-order";
import { ZonePayFooter } from "./zone-pay-footer";
import { ZoneTerms } from "./zone-terms";

/** Any page that can open the sheet mounts this, and the one in front shows it. */
export function ZoneSheet() {
  const { draft } = useZoneDraft();
  return useIsFocused() && draft ? <OpenZoneSheet draft={draft} /> : null;
}

function OpenZoneSheet({ draft }: { draft: ZoneDraft }) {
  const { t } = useTranslation("parking");
  const wording = useZoneWording();
  const query = useZone(draft.zoneCode);
  const zone = query.data;
  const { offer, now } = useZoneOffer(draft, zone);
  const title = zone ? wording.title(zone) : draft.zoneCode;
  // Paying notes where the car stands.
  usePreciseFixes();

  function footer() {
    if (offer) return <ZonePayFooter offer={offer} />;
    if (zone) return <NothingToPay zone={zone} now={now} />;
    return (
      <>
        <OfflineNotice />
        <Button label={t("pay.bare")} disabled />
      </>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={
        zone && (
          <Inline wrap>
            <ZoneBadge type={zone.type} />
            {zone.name !== title && (
              <Text variant="small" colour="muted">
                {zone.name}
              </Text>
            )}
          </Inline>
        )
      }
      footer={footer()}
      onClose={closeZoneSheet}
    >
      <QueryView query={query} skeletonRows={4}>
        {(loaded) => <ZoneTerms zone={loaded} />}
      </QueryView>
      {offer && <ZoneOrder offer={offer} now={now} />}
    </Sheet>
  );
}
