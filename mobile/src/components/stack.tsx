import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/constants/metrics";
import { stylesFor } from "@/lib/styles";

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = "md", grow, style, ...props }: Props) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

/** Children side by side, centred on one line. */
export function Inline({
  gap = "sm",
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[
        gaps[gap],
        styles.inline,
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const gaps = { ...stylesFor(space, (gap) => ({ gap })), none: undefined };

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
