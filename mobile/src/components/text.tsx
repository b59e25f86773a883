import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textStyles } from "@/constants/metrics";
import type { ColourName } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import { stylesFor } from "@/lib/styles";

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
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].fontSize > 20 ? 1.4 : 2}
      style={[
        variants[variant],
        colours[colour],
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const variants = stylesFor(textStyles, (style) => ({ ...style, flexShrink: 1 }));
const useColours = themed((palette) => stylesFor(palette, (color) => ({ color })));

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
