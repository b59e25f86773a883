import type { ZoneType } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/icon";
import { Text } from "@/components/text";
import { corner } from "@/constants/metrics";
import { tinted } from "@/constants/palette";
import { usePalette } from "@/hooks/use-theme";
import { ZONE_TONES } from "../lib/zone-tones";

/** A zone's colour with its letter. Decoration only: the text beside it names the type. */
export function ZoneTile({ type, size = 36 }: { type: ZoneType; size?: number }) {
  const { t } = useTranslation("zones");
  const palette = usePalette();
  const tone = ZONE_TONES[type];
  if (type === "mall") return <IconTile name="bag-handle" tone={tone} size={size} />;
  return (
    <View aria-hidden style={[styles.tile, tinted(palette[tone]), { width: size, height: size }]}>
      <Text variant={type === "pr" ? "label" : "strong"} colour={tone} allowFontScaling={false}>
        {t(`letters.${type}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: corner.lg },
});
