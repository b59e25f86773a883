import { MINUTE_MS, SECOND_MS, type Instant } from "@orloj/common";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Stack } from "@/components/stack";
import { FixedText, Text } from "@/components/text";
import { corner, space, textGrowth, TOUCH_SIZE } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { useFormat } from "@/hooks/use-format";
import { themed, usePalette } from "@/hooks/use-theme";

const TIME_WIDTH = 46;
const RAIL_WIDTH = 16;

/** A line's colour as #RRGGBB, or dots for a walk. */
export type Rail = string;
export const ON_FOOT: Rail = "on foot";

interface Props {
  time?: ReactNode;
  /** The rail from the row's top to its middle, and from there to its foot. */
  above?: Rail;
  below?: Rail;
  mark?: "stop" | "passed";
  children: ReactNode;
}

export function TimelineRow({ time, above, below, mark, children }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, mark === "stop" && styles.stopRow]}>
      <View style={[styles.time, { width: TIME_WIDTH * Math.min(fontScale, textGrowth.tight) }]}>
        <FixedText>{time}</FixedText>
      </View>
      <View aria-hidden style={styles.rails}>
        <HalfRail rail={above} />
        {above !== below && <HalfRail rail={below} />}
        {mark && <View style={styles[mark]} />}
      </View>
      <Stack gap="xs" grow style={styles.content}>
        {children}
      </Stack>
    </View>
  );
}

function HalfRail({ rail }: { rail: Rail | undefined }) {
  const styles = useStyles();
  const { muted } = usePalette();
  if (rail !== ON_FOOT) {
    return (
      <View style={[styles.half, rail !== undefined && [styles.ride, { backgroundColor: rail }]]} />
    );
  }
  return (
    <View style={styles.half}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={4}
          y2="100%"
          stroke={muted}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 7.4"
        />
      </Svg>
    </View>
  );
}

/** The expected time, over the scheduled one where they are a minute or more apart. */
export function StopTime({ at, delaySec = 0 }: { at: Instant; delaySec?: number }) {
  const styles = useStyles();
  const format = useFormat();
  const delayMs = delaySec * SECOND_MS;
  return (
    <>
      <Text variant="small" tabular style={styles.expected}>
        {format.clockTime(Date.parse(at) + delayMs)}
      </Text>
      {Math.abs(delayMs) >= MINUTE_MS && (
        <Text variant="caption" colour="muted" tabular aria-hidden style={styles.scheduled}>
          {format.clockTime(at)}
        </Text>
      )}
    </>
  );
}

const useStyles = themed((palette) => {
  const dot = (size: number) =>
    ({ position: "absolute", width: size, height: size, borderRadius: corner.pill }) as const;
  return StyleSheet.create({
    row: { flexDirection: "row", gap: space.sm },
    stopRow: { minHeight: TOUCH_SIZE },
    time: { alignItems: "flex-end", justifyContent: "center" },
    expected: { fontWeight: "600" },
    scheduled: { textDecorationLine: "line-through" },
    rails: { width: RAIL_WIDTH, alignItems: "center", justifyContent: "center" },
    half: { flex: 1, width: RAIL_WIDTH },
    ride: {
      width: 8,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: withOpacity(palette.text, 0.25),
    },
    stop: {
      ...dot(RAIL_WIDTH),
      borderWidth: 3,
      borderColor: palette.text,
      backgroundColor: palette.ground,
    },
    passed: { ...dot(4), backgroundColor: palette.onFill },
    content: { justifyContent: "center", paddingLeft: space.xs, paddingVertical: space.xs },
  });
});
