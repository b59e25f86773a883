import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { SpringTouchable } from "@/components/touchable";
import { CONTROL_HEIGHT, corner, space } from "@/constants/metrics";
import { floating } from "@/constants/palette";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCramped } from "@/hooks/use-cramped";
import { themed } from "@/hooks/use-theme";

export function SearchPill() {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  return (
    <SpringTouchable onPress={() => navigation.navigate("Search")} style={styles.pill}>
      <Icon name="search" />
      <Text variant="strong" style={styles.question}>
        {t("search.question")}
      </Text>
      {!isCramped && (
        <Text variant="small" colour="muted" numberOfLines={1}>
          {t("search.hint")}
        </Text>
      )}
    </SpringTouchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    pill: {
      ...floating(palette),
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: space.lg,
      borderRadius: corner.pill,
    },
    question: { flexShrink: 0 },
  }),
);
