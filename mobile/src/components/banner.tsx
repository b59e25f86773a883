import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { corner, space } from "@/constants/metrics";
import { tinted, type Tone } from "@/constants/palette";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePalette } from "@/hooks/use-theme";
import { Button, IconButton } from "./button";
import { Icon, type IconName } from "./icon";
import { Inline, Stack } from "./stack";
import { Text } from "./text";

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({ tone = "info", icon, title, message, action, onDismiss }: Props) {
  const { t } = useTranslation();
  const isFault = tone === "danger" || tone === "warning";
  useAnnouncement(tone === "danger" ? [title, message].join("\n") : undefined);
  return (
    <Inline
      gap="md"
      role={isFault ? "alert" : undefined}
      style={[styles.banner, tinted(usePalette()[tone])]}
    >
      <Icon
        name={icon ?? (isFault ? "alert-circle-outline" : "information-circle-outline")}
        colour={tone}
      />
      <Stack gap="none" grow>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="small" colour="soft">
          {message}
        </Text>
        {action && <Button variant="secondary" compact style={styles.action} {...action} />}
      </Stack>
      {onDismiss && (
        <IconButton
          label={t("close")}
          icon="close"
          variant="quiet"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "flex-start", padding: space.md, borderRadius: corner.lg, borderWidth: 1 },
  dismiss: { margin: -space.md },
  action: { alignSelf: "flex-start", marginTop: space.sm },
});
