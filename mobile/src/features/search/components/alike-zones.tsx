import type { NearbyZone } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Row } from "@/components/row";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space, TOUCH_SIZE } from "@/constants/metrics";
import { DriveButton } from "@/features/journeys";
import { themed } from "@/hooks/use-theme";
import { useWalkText } from "../hooks/use-walk-text";

const AT_A_TIME = 5;

interface Props {
  zones: NearbyZone[];
  onOpenZone: (code: string) => void;
}

/** The zones folded under an option, which unfold a few at a time. */
export function AlikeZones({ zones, onOpenZone }: Props) {
  const { t } = useTranslation("search");
  const styles = useStyles();
  const walkText = useWalkText();
  const [shownCount, setShownCount] = useState(0);
  const isOpen = shownCount > 0;

  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setShownCount(isOpen ? 0 : AT_A_TIME)}
        style={styles.toggle}
      >
        <Text variant="label" colour="accent">
          {t("car.alike", { count: zones.length })}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} colour="accent" />
      </Touchable>
      {zones.slice(0, shownCount).map((zone) => (
        <Inline key={zone.code} gap="none" style={styles.zone}>
          <Row
            title={zone.name}
            subtitle={`${zone.code} · ${walkText(zone.distanceM)}`}
            trailing={false}
            onPress={() => onOpenZone(zone.code)}
            style={styles.row}
          />
          <DriveButton to={zone} />
        </Inline>
      ))}
      {isOpen && shownCount < zones.length && (
        <Button
          compact
          variant="quiet"
          label={t("car.showMore")}
          onPress={() => setShownCount(shownCount + 2 * AT_A_TIME)}
        />
      )}
    </>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    toggle: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      gap: space.sm,
      minHeight: TOUCH_SIZE,
      paddingHorizontal: space.lg,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    zone: { paddingRight: space.md },
    row: { flex: 1 },
  }),
);
