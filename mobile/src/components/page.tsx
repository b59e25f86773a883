import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { column, space, TOUCH_SIZE } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { themed } from "@/hooks/use-theme";
import { IconButton } from "./button";
import { Inline, Stack } from "./stack";
import { FixedText, Text } from "./text";

interface Props {
  /** Text, or something that takes the heading's place, such as a search field. */
  title: ReactNode;
  overline?: string;
  action?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls itself: a `List`, or a view padded by `usePageContentStyle()`. */
  unscrolled?: boolean;
  children: ReactNode;
}

const useIsTab = () => useNavigation().getState()?.type === "tab";

function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTab() ? 0 : bottom;
}

export function usePageContentStyle() {
  return {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl + useBottomInset(),
  } satisfies ViewStyle;
}

export function Page({ title, overline, action, footer, unscrolled, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTab = useIsTab();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = usePageContentStyle();

  return (
    // The keyboard covers the home bar, so the room left for that may slide under it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <FixedText>
        <Inline
          gap="md"
          style={[styles.header, { paddingTop: top + (isTab ? space.lg : space.md) }]}
        >
          {!isTab && (
            <IconButton label={t("back")} icon="chevron-back" onPress={() => navigation.goBack()} />
          )}
          <Stack gap="none" grow style={styles.title}>
            {overline !== undefined && (
              <Text variant="overline" colour="muted" numberOfLines={2}>
                {overline}
              </Text>
            )}
            {typeof title === "string" ? (
              <Text variant={isTab ? "headline" : "title"} role="heading" numberOfLines={2}>
                {title}
              </Text>
            ) : (
              title
            )}
          </Stack>
          {action}
        </Inline>
      </FixedText>
      {unscrolled ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.select({ ios: "on-drag" })}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>
          <Stack gap="sm" style={styles.footerContent}>
            <FixedText>{footer}</FixedText>
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.ground },
    header: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md },
    // As high as a button, so that a title sits in the same place with or without one.
    title: { minHeight: TOUCH_SIZE, justifyContent: "center" },
    body: { ...column, flex: 1 },
    content: { ...column, gap: space.lg },
    footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.border },
    footerContent: { ...column, paddingHorizontal: space.lg },
  }),
);
