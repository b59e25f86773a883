import type { TextStyle, ViewStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 6, md: 8, lg: 12, xl: 16, sheet: 20, pill: 999 } as const;

/** The least that a thumb can be asked to hit. */
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** Keeps content tidy in a wide window. */
export const column = { width: "100%", maxWidth: 800, alignSelf: "center" } satisfies ViewStyle;

/** How far text follows the system's size. It is `tight` where it has no room to wrap or scroll. */
export const textGrowth = { full: 2, tight: 1.4 };

export const textStyles = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: "600", letterSpacing: -0.8 },
  figure: { fontSize: 32, lineHeight: 38, fontWeight: "700", letterSpacing: -0.6 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: "600", letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "600", letterSpacing: -0.3 },
  subhead: { fontSize: 18, lineHeight: 24, fontWeight: "500", letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
