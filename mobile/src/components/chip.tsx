import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { corner, space, TOUCH_SIZE } from "@/constants/metrics";
import { tinted } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import { Icon, type IconName } from "./icon";
import { Inline } from "./stack";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  chosen?: boolean;
  /** A `radio` is one of several, a `checkbox` toggles alone, and a `button` just acts. */
  role?: "button" | "radio" | "checkbox";
}

export function Chip({ label, icon, chosen = false, role = "button", style, ...props }: Props) {
  const styles = useStyles();
  const colour = chosen ? "accent" : "soft";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      style={[styles.target, style]}
      {...props}
    >
      <View style={styles.backing}>
        <Inline style={[styles.chip, chosen && styles.chosen]}>
          {icon && <Icon name={icon} size={16} colour={colour} />}
          <Text variant="label" colour={colour} numberOfLines={1}>
            {label}
          </Text>
        </Inline>
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways, through the page's padding to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
    // Opaque under the tint, so that a chip also reads over the map.
    backing: { borderRadius: corner.pill, backgroundColor: palette.card },
    chip: {
      gap: 6,
      minHeight: 36,
      justifyContent: "center",
      paddingHorizontal: space.md,
      borderRadius: corner.pill,
      borderWidth: 1,
      borderColor: palette.borderStrong,
    },
    chosen: { ...tinted(palette.accent), borderColor: palette.accent },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
    rowContent: { gap: space.sm, paddingHorizontal: space.lg },
  }),
);
