import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { corner } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { Icon } from "./icon";
import { Row, type RowProps } from "./row";

const THUMB_TRAVEL = 18;

export function RadioRow({ chosen, ...props }: RowProps & { chosen: boolean }) {
  const mark = (
    <Icon
      name={chosen ? "radio-button-on" : "radio-button-off"}
      size={22}
      colour={chosen ? "accent" : "muted"}
    />
  );
  return <Row role="radio" aria-checked={chosen} trailing={mark} {...props} />;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({
  on,
  onChange,
  ...props
}: RowProps & { on: boolean; onChange: (on: boolean) => void }) {
  const styles = useStyles();
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const mark = (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.thumb, slid]} />
    </View>
  );
  return (
    <Row role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={mark} {...props} />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: {
      width: 28 + THUMB_TRAVEL,
      padding: 3,
      borderRadius: corner.pill,
      backgroundColor: palette.borderStrong,
    },
    trackOn: { backgroundColor: palette.accentFill },
    thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.onFill },
  }),
);
