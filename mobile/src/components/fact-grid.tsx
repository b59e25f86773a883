import { StyleSheet, View } from "react-native";
import { corner, space } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { Text } from "./text";

export interface Fact {
  label: string;
  value: string;
  note?: string;
}

export function FactGrid({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, note }) => (
        <View key={label} accessible style={styles.tile}>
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
