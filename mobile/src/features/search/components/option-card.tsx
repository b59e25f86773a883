import { isCarPark } from "@orloj/common";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space } from "@/constants/metrics";
import { DriveButton } from "@/features/journeys";
import { useZoneWording, ZoneTile } from "@/features/zones";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { useWalkText } from "../hooks/use-walk-text";
import type { ParkingOption } from "../lib/parking-options";
import { AlikeZones } from "./alike-zones";

interface Props {
  option: ParkingOption;
  /** The number on its pin. */
  number: number;
  now: number;
  onOpenZone: (code: string) => void;
}

export function OptionCard({ option, number, now, onOpenZone }: Props) {
  const t = useRowTranslation("search");
  const format = useFormat();
  const wording = useZoneWording();
  const walkText = useWalkText();
  const isCramped = useIsCramped();
  const { zone, alike, freeNow, totalMinor, tooShort } = option;
  const { tariff } = zone;
  const length = format.duration(zone.maxStayMin);
  const rate = wording.rate(tariff);
  const freeTime =
    tariff?.kind === "carPark"
      ? tariff.freeMin > 0 && wording.freeAtFirst(tariff.freeMin)
      : freeNow && wording.status(tariff, now);

  return (
    <Card role="listitem" style={styles.card}>
      <Inline gap="none" style={styles.top}>
        <Touchable
          onPress={() => onOpenZone(zone.code)}
          style={[styles.main, !isCramped && styles.beside]}
        >
          <ZoneTile type={zone.type} mark={String(number)} />
          <Stack gap="xs" grow={!isCramped}>
            <Stack gap="none">
              <Text variant="strong">{zone.name}</Text>
              <Text variant="caption" colour="muted">
                {!isCarPark(zone.type) && `${zone.code} · `}
                {wording.typeName(zone.type)}
              </Text>
              <Text variant="caption" colour="muted">
                {walkText(zone.distanceM)}
              </Text>
            </Stack>
            <Inline wrap style={styles.terms}>
              <Text variant="strong" colour={tooShort || !tariff ? "muted" : "text"} tabular>
                {totalMinor === undefined ? rate : format.money(totalMinor)}
              </Text>
              {totalMinor !== undefined && (
                <Text variant="caption" colour="muted">
                  {rate}
                </Text>
              )}
              {tooShort ? (
                <Badge tone="warning" icon="alert-circle" label={t("car.tooShort", { length })} />
              ) : (
                tariff && <Badge label={t("car.maxStay", { length })} />
              )}
            </Inline>
            {freeTime && (
              <Text variant="label" colour="success">
                {freeTime}
              </Text>
            )}
          </Stack>
        </Touchable>
        <Stack style={styles.drive}>
          <DriveButton to={zone} />
        </Stack>
      </Inline>
      {alike.length > 0 && <AlikeZones zones={alike} onOpenZone={onOpenZone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  top: { alignItems: "flex-start" },
  main: { flex: 1, gap: space.md, padding: space.md, paddingRight: space.xs },
  beside: { flexDirection: "row" },
  terms: { rowGap: space.xs },
  drive: { paddingTop: space.md, paddingRight: space.md },
});
