import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/button";
import { Icon } from "@/components/icon";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { corner, space, TOUCH_SIZE } from "@/constants/metrics";
import { useIsCramped } from "@/hooks/use-cramped";
import { themed } from "@/hooks/use-theme";

interface Props {
  name: string;
  onChange: () => void;
  onSwap: () => void;
}

export function OriginBar({ name, onChange, onSwap }: Props) {
  const { t } = useTranslation("search");
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Inline>
      <Touchable onPress={onChange} style={styles.origin}>
        <Inline gap="none" grow wrap={isCramped} style={styles.words}>
          <Text variant="small" colour="muted" style={styles.label}>
            {t("from")}
          </Text>
          <Text numberOfLines={isCramped ? 2 : 1}>{name}</Text>
        </Inline>
        <Icon name="chevron-down" size={16} colour="muted" />
      </Touchable>
      <IconButton label={t("swap")} icon="swap-vertical" onPress={onSwap} />
    </Inline>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    origin: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: TOUCH_SIZE,
      paddingHorizontal: space.md,
      borderRadius: corner.lg,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    words: { columnGap: space.sm },
    label: { flexShrink: 0 },
  }),
);
