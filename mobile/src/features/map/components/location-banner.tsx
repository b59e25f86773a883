import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "@/components/button";
import { Icon } from "@/components/icon";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useRuntime } from "@/hooks/use-runtime";
import { askForLocation } from "@/lib/position";
import { FloatingCard } from "./floating-card";

interface Props {
  cause: "denied" | "off";
  onDismiss: () => void;
}

export function LocationBanner({ cause, onDismiss }: Props) {
  const { t } = useTranslation("map");
  const { openSettings } = useRuntime();

  async function allow() {
    if ((await askForLocation()) !== "granted") openSettings();
  }

  return (
    <FloatingCard role="region" aria-label={t(`location.${cause}`)}>
      <Inline>
        <Icon name="location-outline" colour="warning" />
        <Stack grow>
          <Text variant="strong">{t(`location.${cause}`)}</Text>
        </Stack>
        <IconButton
          variant="quiet"
          icon="close"
          colour="muted"
          label={t("location.dismiss")}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      </Inline>
      <Text variant="caption" colour="muted">
        {t("location.why")}
      </Text>
      <Button
        variant="secondary"
        compact
        label={t("location.allow")}
        onPress={() => void allow()}
        style={styles.allow}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  dismiss: { marginVertical: -space.sm, marginRight: -space.md },
  allow: { alignSelf: "flex-start", marginTop: space.sm },
});
