import { StyleSheet, useWindowDimensions, View } from "react-native";
import { corner, space, textGrowth } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { Text } from "./text";

// Fits the longest label, so large text gets one tile to a line and no broken words.
const NARROWEST_TILE = 104;

export interface Fact {
  label: string;
  value: string;
  note?: string;
}

export function FactGrid({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  const minWidth = NARROWEST_TILE * Math.min(useWindowDimensions().fontScale, textGrowth.full);
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, note }) => (
        <View key={label} accessible style={[styles.tile, { minWidth }]}>
          <Text variant="overline" colour="muted">
            {label}
          </Text>
          <Text variant="strong" tabular>
            {value}
          </Text>
          {note !== undefined && (
            <Text variant="caption" colour="muted">
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    tile: {
      flexGrow: 1,
      flexBasis: "40%",
      gap: space.xs,
      padding: space.md,
      borderRadius: corner.lg,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.tile,
    },
  }),
);
