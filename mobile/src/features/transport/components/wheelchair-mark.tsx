import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/hooks/use-theme";

const HEAD = "M8.6 3.5a1.4 1.4 0 0 0 2.8 0a1.4 1.4 0 0 0-2.8 0h2.8";
const BODY_AND_WHEEL = "M10 8v7h7l3 6h2M10 10.5h6M6.5 10.5a6.2 6.2 0 1 0 8.6 8.2";

/** The sign that Prague's stops use for a low floor and for step-free access. Ionicons lacks it. */
export function WheelchairMark({ label }: { label: string }) {
  const { muted } = usePalette();
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={15} height={15} viewBox="0 0 24 24">
        <Path
          d={HEAD + BODY_AND_WHEEL}
          fill="none"
          stroke={muted}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
