import { bboxAround, SECOND_MS } from "@orloj/common";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/components/button";
import { ChipRow } from "@/components/chip";
import { IconTile } from "@/components/icon";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space, TOUCH_SIZE } from "@/constants/metrics";
import { openZoneSheet } from "@/features/parking";
import { useZone, useZoneWording, ZoneTile } from "@/features/zones";
import { useNow } from "@/hooks/use-now";
import { useFix } from "@/hooks/use-position";
import { themed } from "@/hooks/use-theme";
import type { Fix } from "@/lib/position";
import { useClockOffset } from "@/lib/server-clock";
import { useZonesIn } from "../hooks/use-zones-in";
import { chooseByFix, FIX_REACH_M, type Candidate, type ZoneChoice } from "../lib/zone-choice";
import { FloatingCard } from "./floating-card";

const MAX_NEIGHBOURS = 4;
const NARROWEST_WITH_TILE = 360;

interface Props {
  /** Asks the driver to choose, where the fix can't tell. */
  onDoubt: (candidates: Candidate[]) => void;
}

export function ParkHere(props: Props) {
  const fix = useFix();
  return fix ? <Offer fix={fix} {...props} /> : null;
}

function Offer({ fix, onDoubt }: Props & { fix: Fix }) {
  const deviceNow = useNow(5 * SECOND_MS) - useClockOffset(({ offsetMs }) => offsetMs);
  const { streetZones, carParks, isComplete } = useZonesIn(bboxAround(fix, FIX_REACH_M));
  const choice = chooseByFix([...streetZones, ...carParks], fix, deviceNow);
  // A cell that is still missing may hold the right zone.
  if (!isComplete || choice.candidates.length === 0) return null;
  return <OfferCard {...choice} onDoubt={onDoubt} />;
}

const gistOf = ({ certain, candidates }: ZoneChoice): string =>
  [
    certain?.code,
    ...candidates.map(({ code, distanceM }) => [code, Math.round(distanceM / 10)]),
  ].join();

// A fix comes every other second, and seldom changes the offer.
const OfferCard = memo(Card, (before, after) => gistOf(before) === gistOf(after));

function Card({ certain, candidates, onDoubt }: Props & ZoneChoice) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const neighbours = candidates.filter((zone) => zone !== certain).slice(0, MAX_NEIGHBOURS);
  return (
    <FloatingCard role="region" aria-label={t("parkHere.label")}>
      <Inline gap="md" wrap>
        {certain ? (
          <ZoneUnderfoot zone={certain} />
        ) : (
          <Heading
            tile={<IconTile name="car" />}
            title={t("parkHere.zones", { count: candidates.length })}
            note={t("parkHere.checkSign")}
          />
        )}
        <Button
          label={t("parkHere.action")}
          onPress={() =>
            certain ? openZoneSheet({ zoneCode: certain.code }) : onDoubt(candidates)
          }
          style={styles.action}
        />
      </Inline>
      {certain && neighbours.length > 0 && <Neighbours zones={neighbours} />}
    </FloatingCard>
  );
}

function ZoneUnderfoot({ zone }: { zone: Candidate }) {
  const wording = useZoneWording();
  // Besides giving the rate, this lets the Zone sheet open already filled in.
  const { data } = useZone(zone.code);
  const title = wording.title(zone);
  const unbrokenRate = data && wording.rate(data.tariff).replaceAll(" ", "\u00a0");
  const facts = [zone.name !== title && zone.name, unbrokenRate];
  return (
    <Heading
      tile={<ZoneTile type={zone.type} size={40} />}
      title={title}
      note={facts.filter(Boolean).join(" · ")}
    />
  );
}

function Heading({ tile, title, note }: { tile: ReactNode; title: string; note: string }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Inline gap="md" style={styles.heading}>
      {width / fontScale >= NARROWEST_WITH_TILE && tile}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" colour="muted" numberOfLines={2}>
          {note}
        </Text>
      </Stack>
    </Inline>
  );
}

function Neighbours({ zones }: { zones: Candidate[] }) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const wording = useZoneWording();
  return (
    <Stack style={styles.neighbours}>
      <ChipRow>
        <Text variant="caption" colour="muted" style={styles.nearby}>
          {t("parkHere.nearby")}
        </Text>
        {zones.map((zone) => (
          <Touchable
            key={zone.code}
            aria-label={`${wording.title(zone)}, ${wording.typeName(zone.type)}`}
            onPress={() => openZoneSheet({ zoneCode: zone.code })}
            style={styles.neighbour}
          >
            <ZoneTile type={zone.type} size={30} />
            <Text variant="label">{wording.title(zone)}</Text>
          </Touchable>
        ))}
      </ChipRow>
    </Stack>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    // With large text the button wraps to a line of its own, and only then grows.
    heading: { flexGrow: 1000, flexBasis: "45%" },
    action: { flexGrow: 1 },
    neighbours: {
      marginTop: space.md,
      marginBottom: -space.md,
      marginHorizontal: -space.lg,
      paddingHorizontal: space.lg,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    nearby: { alignSelf: "center" },
    neighbour: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      minHeight: TOUCH_SIZE,
      paddingHorizontal: space.xs,
    },
  }),
);
