import { StyleSheet, View } from "react-native";
import { corner, space, textGrowth, TOUCH_SIZE } from "@/constants/metrics";
import { tinted } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colour = chosen ? "accent" : "muted";
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} colour={colour} />}
            <Text
              variant="label"
              colour={colour}
              centred
              numberOfLines={2}
              maxFontSizeMultiplier={textGrowth.tight}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      padding: 2,
      borderRadius: corner.lg + 2,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    segment: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      minHeight: TOUCH_SIZE,
      paddingHorizontal: space.sm,
      borderRadius: corner.lg,
      borderWidth: 1,
      borderColor: "transparent",
    },
    chosen: tinted(palette.accent),
    label: { fontSize: 14 },
  }),
);
