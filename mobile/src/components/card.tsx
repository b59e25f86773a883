import { StyleSheet, View, type ViewProps } from "react-native";
import { corner, space } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import { Touchable } from "./touchable";

interface Props extends ViewProps {
  /** Marks the most important card of a page. */
  lead?: boolean;
  onPressIn?: () => void;
  onPress?: () => void;
}

export function Card({ lead, onPress, style, ...props }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, lead && styles.lead, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      gap: space.md,
      padding: space.lg,
      borderRadius: corner.xl,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    lead: { borderColor: withOpacity(palette.accent, 0.4) },
  }),
);
