import { PRAGUE_TIME_ZONE } from "@orloj/common";
import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { usePalette, useScheme } from "@/hooks/use-theme";
import type { DateTimePickerProps } from "@/lib/services";

function AndroidDialog({ mode, value, onPick, onDismiss }: DateTimePickerProps) {
  // Opened once: the declarative form resets the dialog whenever its page renders.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: 1,
      timeZoneName: PRAGUE_TIME_ZONE,
      onValueChange: (_event, picked) => onPick(picked),
      onDismiss,
    }),
  );
  useEffect(() => open(), [mode]);
  return null;
}

function IosSheet({ title, mode, value, onPick, onDismiss }: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t("done")} onPress={() => onPick(draft)} />}
    >
      <NativePicker
        mode={mode}
        value={draft}
        display={mode === "date" ? "inline" : "spinner"}
        locale={i18n.language === "cs" ? "cs-CZ" : "en-GB"}
        timeZoneName={PRAGUE_TIME_ZONE}
        themeVariant={useScheme()}
        accentColor={usePalette().accent}
        onValueChange={(_event, picked) => setDraft(picked)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
