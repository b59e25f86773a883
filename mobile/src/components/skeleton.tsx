import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { corner, space } from "@/constants/metrics";
import { useHasWaited } from "@/hooks/use-has-waited";
import { themed } from "@/hooks/use-theme";
import { Card } from "./card";
import { Stack } from "./stack";

// For a shorter wait the outline would only flash, and drawing it would hold up the real rows.
const NOTICEABLE_WAIT_MS = 100;
const ROW_HEIGHT = 74;

/** The outline of rows that are on their way. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const hasWaited = useHasWaited(NOTICEABLE_WAIT_MS);
  const height = rows * (ROW_HEIGHT + space.sm) - space.sm;
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={{ height }}>
      {hasWaited && <Bones rows={rows} />}
    </View>
  );
}

function Bones({ rows }: { rows: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 650 }), -1, true)), [opacity]);

  return (
    <Animated.View style={[styles.rows, pulsing]}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.row}>
          <View style={[styles.bone, styles.tile]} />
          <Stack gap="sm" grow>
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.caption]} />
          </Stack>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    rows: { gap: space.sm },
    row: { flexDirection: "row", alignItems: "center", height: ROW_HEIGHT },
    bone: { borderRadius: corner.md, backgroundColor: palette.raised },
    tile: { width: 40, height: 40 },
    title: { width: "60%", height: 14 },
    caption: { width: "35%", height: 10 },
  }),
);
