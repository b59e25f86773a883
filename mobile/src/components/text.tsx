import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textStyles } from "@/constants/metrics";
import type { ColourName } from "@/constants/palette";
import { usePalette } from "@/hooks/use-theme";

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  colour?: ColourName;
  centred?: boolean;
  /** Digits of equal width, for times and amounts that line up or change in place. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  colour = "text",
  centred,
  tabular,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].fontSize > 20 ? 1.4 : 2}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[colour] },
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
