import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line } from "react-native-svg";
import type { ColourName } from "@/constants/palette";
import { usePalette } from "@/hooks/use-theme";

const RADIUS = 44;
const HOUR_MARKS = 12;

interface Props {
  size: number;
  /** How much of the ring is paid time, from 0 to 1. */
  fraction: number;
  colour?: ColourName;
  /** Shown in the middle. Without it the dial has a hand, and is Orloj's mark. */
  children?: ReactNode;
}

export function Dial({ size, fraction, colour = "accent", children }: Props) {
  const palette = usePalette();
  const ringWidth = children ? 5 : 10;
  const ring = 2 * Math.PI * RADIUS;
  const marksRadius = RADIUS - ringWidth - 2;
  const markWidth = ringWidth / 5;
  const markGap = (2 * Math.PI * marksRadius) / HOUR_MARKS - markWidth;

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        fill="none"
        aria-hidden
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-90)">
          <Circle r={RADIUS} stroke={palette.border} strokeWidth={ringWidth} />
          <Circle
            r={marksRadius}
            stroke={palette.borderStrong}
            strokeWidth={ringWidth / 2}
            strokeDasharray={[markWidth, markGap]}
            strokeDashoffset={markWidth / 2}
          />
          {fraction > 0 && (
            <Circle
              r={RADIUS}
              stroke={palette[colour]}
              strokeWidth={ringWidth}
              strokeLinecap="round"
              strokeDasharray={[ring * fraction, ring]}
            />
          )}
          {!children && (
            <G transform={`rotate(${360 * fraction})`}>
              <Line x2={22} stroke={palette.text} strokeWidth={6} strokeLinecap="round" />
              <Circle r={7} fill={palette.text} />
            </G>
          )}
        </G>
      </Svg>
      {children}
    </View>
  );
}

export const Mark = ({ size }: { size: number }) => <Dial size={size} fraction={2 / 3} />;

const styles = StyleSheet.create({ dial: { alignItems: "center", justifyContent: "center" } });
