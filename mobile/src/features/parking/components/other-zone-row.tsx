import type { LatLon, Zone } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "@/components/query-view";
import { Row } from "@/components/row";
import { useNearbyZones, useZoneWording, ZoneTile } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { closeZoneSheet } from "../lib/zone-draft";
import { ChoiceSheet } from "./choice-sheet";

const NEIGHBOURS = { radiusM: 400, limit: 8 };

interface Props {
  zone: Zone;
  around: LatLon;
  disabled: boolean;
  onChoose: (zoneCode: string) => void;
}

/** A wrong zone is nearly always the one next door. */
export function OtherZoneRow({ zone, around, disabled, onChoose }: Props) {
  const { t } = useTranslation("parking");
  const wording = useZoneWording();
  const navigation = useAppNavigation();
  const neighbours = useNearbyZones({ ...around, ...NEIGHBOURS });
  const [isChoosing, setChoosing] = useState(false);

  function pickOnMap() {
    closeZoneSheet();
    navigation.popTo("Tabs", { screen: "Map" });
  }

  return (
    <>
      <Row
        leading={<ZoneTile type={zone.type} />}
        title={wording.title(zone)}
        subtitle={t("wrong.changeZone")}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t("wrong.chooseZone")}
          options={(neighbours.data ?? []).map((each) => ({
            id: each.code,
            row: {
              leading: <ZoneTile type={each.type} />,
              title: wording.title(each),
              subtitle: `${each.name} · ${wording.rate(each.tariff)}`,
            },
          }))}
          chosenId={zone.code}
          onChoose={onChoose}
          other={{ label: t("wrong.pickOnMap"), icon: "map-outline", onPress: pickOnMap }}
          onClose={() => setChoosing(false)}
        >
          <QueryView query={neighbours} />
        </ChoiceSheet>
      )}
    </>
  );
}
