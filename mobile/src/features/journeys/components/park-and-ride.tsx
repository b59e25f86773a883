import { USUAL_PARK_AND_RIDE_MIN, type ParkAndRideOption } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { QueryView } from "@/components/query-view";
import { Row, RowGroup } from "@/components/row";
import { Section } from "@/components/section";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space } from "@/constants/metrics";
import { ZoneTile } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import { useParkAndRide } from "../api/journey-queries";
import { useJourneyWording } from "../hooks/use-journey-wording";
import type { JourneyEnds } from "../lib/journey-ends";
import { DriveButton } from "./drive-button";
import { SectionStrip } from "./section-strip";

interface Props extends JourneyEnds {
  stayMin?: number;
  onOpenZone: (code: string) => void;
}

/** The car parks on the driver's side of the city, each with the ride onward. */
export function ParkAndRide({ stayMin = USUAL_PARK_AND_RIDE_MIN, onOpenZone, ...ends }: Props) {
  const { t } = useTranslation("journeys");
  const query = useParkAndRide(ends, stayMin);
  return (
    <Section title={t("parkAndRide.title")}>
      <QueryView query={query} skeletonRows={1}>
        {({ options, minutes }) =>
          options.length === 0 ? (
            <Text variant="small" colour="muted">
              {t("parkAndRide.none")}
            </Text>
          ) : (
            options.map((option) => (
              <Option
                key={option.zoneCode}
                option={option}
                destination={ends.destination}
                stayMin={minutes}
                onOpenZone={onOpenZone}
              />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}

function Option({
  option: { zoneCode, amountMinor, distanceM, journey, ...carPark },
  destination,
  stayMin,
  onOpenZone,
}: Omit<Required<Props>, "origin"> & { option: ParkAndRideOption }) {
  const { t } = useTranslation("journeys");
  const format = useFormat();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const { duration, effort } = useJourneyWording(journey);
  const price =
    amountMinor === 0
      ? t("parkAndRide.free")
      : t("parkAndRide.price", {
          price: format.money(amountMinor),
          stay: format.duration(stayMin),
        });

  return (
    <RowGroup>
      <Inline gap="none" style={styles.carPark}>
        <Row
          leading={!isCramped && <ZoneTile type="pr" />}
          title={carPark.name}
          subtitle={`${price} · ${t("parkAndRide.away", { distance: format.distance(distanceM) })}`}
          trailing={false}
          onPress={() => onOpenZone(zoneCode)}
          style={styles.grow}
        />
        <DriveButton to={carPark} />
      </Inline>
      <Touchable
        onPress={() => navigation.navigate("Journey", { journey, origin: carPark, destination })}
        style={styles.onward}
      >
        <Stack gap="xs" grow>
          <Text variant="strong">{t("parkAndRide.onward", { duration })}</Text>
          <SectionStrip journey={journey} />
          <Text variant="caption" colour="muted">
            {effort}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} colour="muted" />
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  carPark: { paddingRight: space.md, paddingVertical: space.xs },
  grow: { flex: 1 },
  onward: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
