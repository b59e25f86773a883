import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/banner";
import { Button, IconButton } from "@/components/button";
import { Mark } from "@/components/dial";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { column, space } from "@/constants/metrics";
import { useAppearance } from "@/lib/appearance";
import { useIdentity } from "@/lib/identity";
import type { PageProps } from "@/lib/navigation";
import { CredentialsForm } from "../components/credentials-form";
import { useGoToMap } from "../hooks/use-go-to-map";

const ROOMY_HEIGHT = 680;

/** Whoever leaves without signing in, by the button or by the system's Back, goes on as a guest. */
function noteLeaving() {
  if (!useIdentity.getState().userId) useIdentity.setState({ isGuest: true, wasSignedOut: false });
}

export function SignInPage({ navigation }: PageProps<"SignIn">) {
  const { t } = useTranslation(["auth", "general"]);
  const { top, bottom } = useSafeAreaInsets();
  const isRoomy = useWindowDimensions().height - top - bottom >= ROOMY_HEIGHT;
  const { isGuest, wasSignedOut } = useIdentity();
  const goToMap = useGoToMap();
  const otherLanguage = useAppearance(({ language }) => (language === "cs" ? "en" : "cs"));

  useEffect(() => navigation.addListener("beforeRemove", noteLeaving), [navigation]);

  return (
    <Stack gap="none" grow style={{ paddingBottom: space.sm + bottom }}>
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Inline>
            {isGuest && (
              <IconButton
                label={t("general:back")}
                icon="chevron-back"
                onPress={() => navigation.goBack()}
              />
            )}
            <Button
              label={LANGUAGE_NAMES[otherLanguage]}
              icon="globe-outline"
              variant="quiet"
              compact
              style={styles.language}
              onPress={() => useAppearance.setState({ language: otherLanguage })}
            />
          </Inline>
          <Stack gap={isRoomy ? "xl" : "md"} style={styles.middle}>
            <Stack gap="sm" style={styles.brand}>
              <Inline gap="md">
                <Mark size={48} />
                <Text variant="display" role="heading">
                  {t("name")}
                </Text>
              </Inline>
              {isRoomy && (
                <Text colour="muted" centred>
                  {t("purpose")}
                </Text>
              )}
            </Stack>
            {wasSignedOut && <Banner message={t("wasSignedOut")} />}
            <CredentialsForm />
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
      <Button label={t("guest")} variant="quiet" style={styles.guest} onPress={goToMap} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    ...column,
    maxWidth: 440,
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  language: { marginLeft: "auto" },
  middle: { flexGrow: 1, justifyContent: "center" },
  guest: { alignSelf: "center" },
  brand: { alignItems: "center" },
});
