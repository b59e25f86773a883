import type { LineMark, TransitMode } from "@orloj/common";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable, type TouchableProps } from "@/components/touchable";
import { corner, space, TOUCH_SIZE } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { useRowTranslation } from "@/hooks/use-language";
import { themed } from "@/hooks/use-theme";
import { readableOn } from "@/lib/contrast";

const MODE_ICONS: Record<TransitMode | "walk", IconName> = {
  walk: "walk",
  metro: "subway-outline",
  tram: "train-outline",
  bus: "bus-outline",
  trolleybus: "bus-outline",
  train: "train",
  ferry: "boat-outline",
  funicular: "trending-up",
};

export const ModeIcon = ({ mode, size = 18 }: { mode: TransitMode | "walk"; size?: number }) => (
  <Icon name={MODE_ICONS[mode]} size={size} colour="muted" />
);

type Mark = Omit<LineMark, "lineId">;

/** "Tram 22". */
export function useLineName(): (line: Pick<Mark, "mode" | "lineCode">) => string {
  const t = useRowTranslation("transport");
  return ({ mode, lineCode }) => `${t(`mode.${mode}`)} ${lineCode}`;
}

interface Props extends Pick<TouchableProps, "style" | "hitSlop" | "onPressIn" | "onPress"> {
  line: Mark;
  large?: boolean;
}

export function LineBadge({ line, large, style, ...press }: Props) {
  const styles = useStyles();
  const lineName = useLineName();
  const isTight = large && line.lineCode.length > 4;
  const Frame = press.onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={press.onPress ? "button" : "img"}
      aria-label={lineName(line)}
      style={[styles.badge, large && styles.large, { backgroundColor: line.colour }, style]}
      {...press}
    >
      <Text
        variant={large && line.lineCode.length < 4 ? "strong" : "label"}
        numberOfLines={isTight ? 2 : 1}
        centred
        maxFontSizeMultiplier={1.3}
        style={[styles.code, isTight && styles.tight, { color: readableOn(line.colour) }]}
      >
        {line.lineCode}
      </Text>
    </Frame>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    badge: {
      alignItems: "center",
      justifyContent: "center",
      minWidth: 32,
      minHeight: 26,
      paddingHorizontal: space.xs,
      borderRadius: corner.sm,
      // Keeps a dark line's badge from sinking into a dark page.
      borderWidth: 1,
      borderColor: withOpacity(palette.text, 0.15),
    },
    large: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, borderRadius: corner.lg },
    code: { fontWeight: "700" },
    tight: { marginHorizontal: -space.xs, fontSize: 11, lineHeight: 13 },
  }),
);
