import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { column, space, textGrowth } from "@/constants/metrics";
import { useUserId } from "@/hooks/use-signed-in";
import { themed } from "@/hooks/use-theme";
import { Button } from "./button";
import { Card } from "./card";
import { Overlay } from "./overlay";
import { Stack } from "./stack";
import { Text } from "./text";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useDialog = create<{ open?: Question & { settle: (agreed: boolean) => void } }>(() => ({}));

function answer(agreed: boolean): void {
  useDialog.getState().open?.settle(agreed);
  useDialog.setState({ open: undefined });
}

/** Asks, and resolves with whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((settle) => useDialog.setState({ open: { ...question, settle } }));
}

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { open } = useDialog();
  const userId = useUserId();
  // A question for one user is not for the next to read or answer.
  useEffect(() => () => answer(false), [userId]);
  if (!open) return null;

  return (
    <Overlay onBack={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.frame}>
        <Card
          role="alertdialog"
          aria-modal
          aria-label={open.title}
          style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
        >
          <Text variant="title" role="heading" maxFontSizeMultiplier={textGrowth.tight}>
            {open.title}
          </Text>
          <Text colour="soft">{open.message}</Text>
          <Stack gap="sm" style={styles.actions}>
            <Button
              label={open.confirmLabel}
              variant={open.destructive ? "destructive" : "primary"}
              onPress={() => answer(true)}
            />
            <Button
              label={open.cancelLabel ?? t("cancel")}
              variant="secondary"
              onPress={() => answer(false)}
            />
          </Stack>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrim: { backgroundColor: palette.scrim },
    frame: { flexGrow: 1, justifyContent: "center", padding: space.xl },
    dialog: { ...column, maxWidth: 400, padding: space.xl, borderColor: palette.borderStrong },
    actions: { marginTop: space.sm },
  }),
);
