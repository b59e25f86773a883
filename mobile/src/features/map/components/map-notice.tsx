import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space, TOUCH_SIZE } from "@/constants/metrics";
import type { Tone } from "@/constants/palette";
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
  if (!useOnline()) {
    const text = t(hasAllZones ? "notice.offline" : "notice.offlineWithGaps");
    return <Notice icon="cloud-offline-outline" tone="warning" text={text} />;
  }
  if (onRetry)
    return <Notice icon="refresh" tone="warning" text={t("notice.failed")} onPress={onRetry} />;
  if (onZoomIn)
    return <Notice icon="add" tone="accent" text={t("notice.zoomIn")} onPress={onZoomIn} />;
  return null;
}

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  text: string;
  onPress?: () => void;
}

function Notice({ icon, tone, text, ...press }: NoticeProps) {
  const Frame = press.onPress ? Touchable : View;
  return (
    <Frame aria-live="polite" style={styles.target} {...press}>
      <FloatingCard style={styles.notice}>
        <Icon name={icon} size={16} colour={tone} />
        <Text variant="label" colour="soft">
          {text}
        </Text>
      </FloatingCard>
    </Frame>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "center", maxWidth: "100%", minHeight: TOUCH_SIZE },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
