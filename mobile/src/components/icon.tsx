import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { corner } from "@/constants/metrics";
import { tinted, type ColourName, type Tone } from "@/constants/palette";
import { usePalette } from "@/hooks/use-theme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: whatever holds the icon carries the label. */
export function Icon({
  name,
  size = 20,
  colour = "text",
}: {
  name: IconName;
  size?: number;
  colour?: ColourName;
}) {
  return <Ionicons name={name} size={size} color={usePalette()[colour]} aria-hidden />;
}

export function IconTile({
  name,
  size = 40,
  tone = "accent",
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return (
    <View style={[styles.tile, tinted(usePalette()[tone]), { width: size, height: size }]}>
      <Icon name={name} size={size / 2} colour={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: corner.lg },
});
