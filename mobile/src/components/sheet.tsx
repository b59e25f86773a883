import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { column, corner, space } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { IconButton } from "./button";
import { Overlay } from "./overlay";
import { Inline, Stack } from "./stack";
import { FixedText, Text } from "./text";

const SLIDE_IN = { duration: 340, easing: Easing.out(Easing.cubic) };
const SLIDE_OUT = { duration: 280, easing: Easing.in(Easing.cubic) };
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 900;
// A footer that long notices swell beyond this scrolls, so that the content above stays within reach.
const FOOTER_SHARE = 0.6;

interface Props {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  footer?: ReactNode;
  /** Called once the sheet has slid away, for its owner to unmount it. */
  onClose: () => void;
  children: ReactNode;
}

/** Shown while it is mounted. It steps aside while another page covers its own, then returns. */
export function Sheet(props: Props) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, leading, footer, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();

  const drop = useSharedValue(height);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const faded = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));
  useEffect(() => {
    Keyboard.dismiss();
    drop.set(withTiming(0, SLIDE_IN));
  }, [drop]);

  const close = () =>
    drop.set(
      withTiming(height, SLIDE_OUT, (finished) => {
        if (finished) scheduleOnRN(onClose);
      }),
    );

  const drag = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(close);
      else drop.set(withTiming(0, SLIDE_IN));
    });

  return (
    <Overlay onBack={close}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, faded]}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: top + space.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { paddingBottom: bottom }, dropped]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <FixedText>
                <Inline gap="md">
                  {leading}
                  <Stack gap="xs" grow>
                    <Text variant="title" role="heading">
                      {title}
                    </Text>
                    {typeof subtitle === "string" ? (
                      <Text variant="small" colour="muted">
                        {subtitle}
                      </Text>
                    ) : (
                      subtitle
                    )}
                  </Stack>
                  <IconButton label={t("close")} icon="close" onPress={close} />
                </Inline>
              </FixedText>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={[styles.footer, { maxHeight: height * FOOTER_SHARE }]}
              contentContainerStyle={styles.footerContent}
            >
              <FixedText>{footer}</FixedText>
            </ScrollView>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrim: { backgroundColor: palette.scrim },
    frame: { flex: 1, justifyContent: "flex-end", overflow: "hidden", pointerEvents: "box-none" },
    sheet: {
      ...column,
      maxWidth: 560,
      flexShrink: 1,
      borderTopLeftRadius: corner.sheet,
      borderTopRightRadius: corner.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    header: {
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingTop: space.sm,
      paddingBottom: space.md,
    },
    handle: {
      alignSelf: "center",
      width: 42,
      height: 4,
      borderRadius: corner.pill,
      backgroundColor: palette.borderStrong,
    },
    scroller: { flexGrow: 0 },
    content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
    footer: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderTopColor: palette.border },
    footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  }),
);
