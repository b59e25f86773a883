import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/chip";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useOnline } from "@/hooks/use-online";
import { FloatingCard } from "./floating-card";

interface Props {
  hasAllZones: boolean;
  /** Given while zones have failed to load. */
  onRetry?: () => void;
  /** Given while the map is too far out to show zones. */
  onZoomIn?: () => void;
}

/** Says why the map may lack zones, so that a bare street is never taken for a free one. */
export function MapNotice({ hasAllZones, onRetry, onZoomIn }: Props) {
  const { t } = useTranslation("map");
  if (!useOnline())
    return (
      <FloatingCard aria-live="polite" style={[styles.notice, styles.offline]}>
        <Icon name="cloud-offline-outline" size={16} colour="warning" />
        <Text variant="label" colour="soft">
          {t(hasAllZones ? "notice.offline" : "notice.offlineWithGaps")}
        </Text>
      </FloatingCard>
    );
  if (onRetry)
    return (
      <Chip icon="refresh" label={t("notice.failed")} onPress={onRetry} style={styles.notice} />
    );
  if (onZoomIn)
    return <Chip icon="add" label={t("notice.zoomIn")} onPress={onZoomIn} style={styles.notice} />;
  return null;
}

const styles = StyleSheet.create({
  notice: { alignSelf: "center", maxWidth: "100%" },
  offline: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
