import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/metrics";

interface Props extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = "md", grow, style, ...props }: Props) {
  return (
    <View style={[gap !== "none" && { gap: space[gap] }, grow && styles.grow, style]} {...props} />
  );
}

/** Children side by side, centred on one line. */
export function Inline({
  gap = "sm",
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
