import { StyleSheet, View, type ViewProps } from "react-native";
import { corner, space } from "@/constants/metrics";
import { floating } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";

export function FloatingCard({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      ...floating(palette),
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderRadius: corner.xl,
    },
  }),
);
