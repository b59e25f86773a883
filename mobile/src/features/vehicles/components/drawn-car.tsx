import Svg, { Circle, G, Path } from "react-native-svg";
import { usePalette } from "@/hooks/use-theme";

const WHEELS_X = [30, 90];

export function DrawnCar() {
  const palette = usePalette();
  return (
    <Svg width="76%" height="60%" viewBox="0 0 120 52" aria-hidden>
      <Path
        d="M4 36V26q0-5 5-7l12-12q4-4 10-4h36q6 0 10 4l13 12 18 3q8 2 8 9v5q0 5-5 5H9q-5 0-5-5z"
        fill={palette.accentFill}
      />
      <Path
        d="M18 19l8-9q2-2 5-2h15v11zM50 8h16q4 0 7 3l9 8H50z"
        fill={palette.onFill}
        opacity={0.75}
      />
      <Path d="M107 27h5M7 26h4" stroke={palette.onFill} strokeWidth={3} strokeLinecap="round" />
      {WHEELS_X.map((x) => (
        <G key={x}>
          <Circle
            cx={x}
            cy={40}
            r={10.5}
            fill={palette.soft}
            stroke={palette.raised}
            strokeWidth={3}
          />
          <Circle cx={x} cy={40} r={4} fill={palette.raised} />
        </G>
      ))}
    </Svg>
  );
}
