import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { Pin } from "@/components/map/pin";
import { Row, RowGroup } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { corner } from "@/constants/metrics";
import { MOBILITY_ICONS } from "@/features/mobility";
import { useZoneWording, ZoneTile } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { themed } from "@/hooks/use-theme";
import { PARK_AND_RIDE_SIGN, SHOPPING_ICON } from "./car-park-pins";

const STREET_ZONES = ["residential", "mixed", "visitor"] as const;
const MOBILITY = ["bike", "car", "charger"] as const;

export function LegendSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { typeName } = useZoneWording();
  return (
    <Sheet
      title={t("legend.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t("credits.title")}
          onPress={() => navigation.navigate("DataCredits")}
        />
      }
    >
      <RowGroup title={t("legend.zones")}>
        {STREET_ZONES.map((type) => (
          <Row
            key={type}
            leading={<ZoneTile type={type} />}
            title={typeName(type)}
            subtitle={t(`legend.${type}`)}
          />
        ))}
        <Row
          leading={<View style={styles.dashed} />}
          title={t("legend.unpriced")}
          subtitle={t("legend.unpricedHint")}
        />
      </RowGroup>
      <RowGroup title={t("legend.pins")}>
        <Row leading={<Pin colour="carPark" sign={PARK_AND_RIDE_SIGN} />} title={typeName("pr")} />
        <Row leading={<Pin colour="carPark" icon={SHOPPING_ICON} />} title={typeName("mall")} />
        {MOBILITY.map((kind) => (
          <Row
            key={kind}
            leading={<Pin colour={kind} icon={MOBILITY_ICONS[kind]} />}
            title={t(`legend.${kind}`)}
          />
        ))}
        <Row
          leading={<Pin colour="unavailable" icon="remove" />}
          title={t("legend.grey")}
          subtitle={t("legend.greyHint")}
        />
      </RowGroup>
    </Sheet>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    dashed: {
      width: 36,
      height: 36,
      borderRadius: corner.lg,
      borderWidth: 1.5,
      borderStyle: "dashed",
      borderColor: palette.zoneBlue,
    },
  }),
);
