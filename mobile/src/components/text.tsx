import { createContext, use, type ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { textGrowth, textStyles } from "@/constants/metrics";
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

const GrowthContext = createContext(textGrowth.full);

/** Holds back the text of what doesn't scroll, which at the largest sizes would fill the screen. */
export function FixedText({ children }: { children: ReactNode }) {
  return <GrowthContext value={textGrowth.tight}>{children}</GrowthContext>;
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
  const growth = use(GrowthContext);
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].fontSize > 20 ? textGrowth.tight : growth}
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
