import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  FadeInUp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { column, corner, space } from "@/constants/metrics";
import { floating } from "@/constants/palette";
import { useAnnouncement } from "@/hooks/use-announcement";
import { themed, usePalette } from "@/hooks/use-theme";
import { IconTile, type IconName } from "./icon";
import { Inline, Stack } from "./stack";
import { FixedText, Text } from "./text";

const KINDS = {
  success: { icon: "checkmark-circle", shownMs: 3200 },
  info: { icon: "information-circle", shownMs: 3200 },
  warning: { icon: "warning", shownMs: 6000 },
  danger: { icon: "alert-circle", shownMs: 6000 },
} satisfies Record<string, { icon: IconName; shownMs: number }>;

interface Notice {
  tone: keyof typeof KINDS;
  title: string;
  message?: string;
}

const useToast = create<{ notice?: Notice; serial: number }>(() => ({ serial: 0 }));

/** Shows a passing notice at the top, in place of the one before. It never takes a touch. */
export const toast = (notice: Notice): void =>
  useToast.setState(({ serial }) => ({ notice, serial: serial + 1 }));

export function ToastHost() {
  const { notice, serial } = useToast();
  return notice ? (
    <FixedText>
      <Toast key={serial} {...notice} />
    </FixedText>
  ) : null;
}

function Toast({ tone, title, message }: Notice) {
  const styles = useStyles();
  const colour = usePalette()[tone];
  const { top } = useSafeAreaInsets();
  const { icon, shownMs } = KINDS[tone];
  const timeLeft = useSharedValue(1);
  const drained = useAnimatedStyle(() => ({ transform: [{ scaleX: timeLeft.get() }] }));

  useAnnouncement([title, message].join("\n"));
  useEffect(() => {
    timeLeft.set(withTiming(0, { duration: shownMs, easing: Easing.linear }));
    const timer = setTimeout(() => useToast.setState({ notice: undefined }), shownMs);
    return () => clearTimeout(timer);
  }, [shownMs, timeLeft]);

  return (
    <Animated.View
      entering={FadeInUp.duration(280)}
      style={[styles.frame, { top: top + space.sm }]}
    >
      <View role="status" style={styles.toast}>
        <Inline gap="md" style={[styles.content, { borderLeftColor: colour }]}>
          <IconTile name={icon} tone={tone} />
          <Stack gap="none" grow>
            <Text variant="strong">{title}</Text>
            {message !== undefined && (
              <Text variant="caption" colour="soft">
                {message}
              </Text>
            )}
          </Stack>
        </Inline>
        <Animated.View style={[styles.bar, { backgroundColor: colour }, drained]} />
      </View>
    </Animated.View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: { position: "absolute", left: space.lg, right: space.lg, pointerEvents: "none" },
    toast: {
      ...column,
      ...floating(palette),
      maxWidth: 440,
      overflow: "hidden",
      borderRadius: corner.xl,
    },
    content: { padding: space.md, borderLeftWidth: 4 },
    bar: { position: "absolute", left: 0, right: 0, bottom: 0, height: 3, transformOrigin: "left" },
  }),
);
