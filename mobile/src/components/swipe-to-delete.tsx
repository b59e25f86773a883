import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { corner, space } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props {
  /** Tells screen readers what the button deletes. */
  name: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A card that slides left to uncover a Delete button. Offer a way without a swipe as well. */
export function SwipeToDelete({ name, onDelete, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderButton = (_progress: unknown, _offset: unknown, swipeable: SwipeableMethods) => (
    <Touchable
      aria-label={t("deleteNamed", { name })}
      style={styles.button}
      onPress={() => {
        swipeable.close();
        onDelete();
      }}
    >
      <Icon name="trash-outline" colour="onFill" />
      <Text variant="label" colour="onFill">
        {t("delete")}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable overshootRight={false} renderRightActions={renderButton}>
      {children}
    </Swipeable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      alignItems: "center",
      justifyContent: "center",
      gap: space.xs,
      minWidth: 84,
      marginLeft: space.sm,
      paddingHorizontal: space.md,
      borderRadius: corner.xl,
      backgroundColor: palette.dangerFill,
    },
  }),
);
