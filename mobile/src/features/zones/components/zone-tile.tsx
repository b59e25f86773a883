import type { ZoneType } from "@orloj/common";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/text";
import { corner } from "@/constants/metrics";
import { tinted } from "@/constants/palette";
import { useRowTranslation } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-theme";
import { ZONE_TONES } from "../lib/zone-tones";

interface Props {
  type: ZoneType;
  size?: number;
  /** Stands in place of the type's letter. */
  mark?: string;
}

/** A zone's colour with its letter. Decoration only: the text beside it names the type. */
export function ZoneTile({ type, size = 36, mark }: Props) {
  const t = useRowTranslation("zones");
  const palette = usePalette();
  const tone = ZONE_TONES[type];
  const text = mark ?? t(`letters.${type}`);
  return (
    <View aria-hidden style={[styles.tile, tinted(palette[tone]), { width: size, height: size }]}>
      <Text variant={text.length > 1 ? "label" : "strong"} colour={tone} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: corner.lg },
});
