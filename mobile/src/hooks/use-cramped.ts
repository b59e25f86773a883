import { useWindowDimensions } from "react-native";

const LEAST_ROOMY_WIDTH = 280;

/** True where large text on a narrow screen leaves a long word no room beside anything else. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
