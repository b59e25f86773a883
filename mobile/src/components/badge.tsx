import { StyleSheet } from "react-native";
import { corner, space, textGrowth } from "@/constants/metrics";
import { tinted, type Tone } from "@/constants/palette";
import { usePalette } from "@/hooks/use-theme";
import { Icon, type IconName } from "./icon";
import { Inline } from "./stack";
import { Text } from "./text";

export function Badge({
  label,
  tone = "muted",
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <Inline gap="xs" style={[styles.badge, tinted(usePalette()[tone])]}>
      {icon && <Icon name={icon} size={13} colour={tone} />}
      <Text variant="label" colour={tone} maxFontSizeMultiplier={textGrowth.tight}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: corner.pill,
  },
});
