import type { Vehicle } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/banner";
import { Button, IconButton } from "@/components/button";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useRuntime } from "@/hooks/use-runtime";
import { useVehiclePhoto } from "../api/vehicles";
import { pickPhoto, type PhotoSource } from "../lib/pick-photo";
import { PhotoFrame } from "./vehicle-picture";

/** A new photo in base64, null to remove the saved one, or undefined to keep it. */
export type PhotoChange = string | null | undefined;

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "gallery", icon: "images-outline" },
] as const;

interface Props {
  vehicle?: Vehicle;
  change: PhotoChange;
  onChange: (change: PhotoChange) => void;
}

export function PhotoField({ vehicle, change, onChange }: Props) {
  const { t } = useTranslation(["vehicles", "general"]);
  const { openSettings } = useRuntime();
  const savedPhoto = useVehiclePhoto(vehicle);
  const [trouble, setTrouble] = useState<"denied" | "unreadable">();
  const hasPhoto = Boolean(change === undefined ? vehicle?.photoUrl : change);

  async function pick(source: PhotoSource) {
    setTrouble(undefined);
    const outcome = await pickPhoto(source).catch(() => "unreadable" as const);
    if (typeof outcome === "object") onChange(outcome.base64);
    else if (outcome !== "cancelled") setTrouble(outcome);
  }

  return (
    <Stack gap="sm">
      <Text variant="label" colour="soft">
        {t("photo.title")}
      </Text>
      <View>
        <PhotoFrame large base64={change === undefined ? savedPhoto : change} />
        {hasPhoto && (
          <IconButton
            label={t("photo.remove")}
            icon="close"
            variant="floating"
            style={styles.remove}
            onPress={() => onChange(vehicle?.photoUrl ? null : undefined)}
          />
        )}
      </View>
      <Inline wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            label={t(`photo.${source}`)}
            icon={icon}
            variant="secondary"
            compact
            style={styles.source}
            onPress={() => void pick(source)}
          />
        ))}
      </Inline>
      {trouble === "denied" && (
        <Banner
          tone="warning"
          message={t("photo.denied")}
          action={{ label: t("general:openSettings"), onPress: openSettings }}
        />
      )}
      {trouble === "unreadable" && <Banner tone="warning" message={t("photo.unreadable")} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  remove: { position: "absolute", top: space.sm, right: space.sm },
  source: { flexGrow: 1, minWidth: "45%" },
});
