import { StyleSheet } from "react-native";
import { Button, IconButton } from "@/components/button";
import { Card } from "@/components/card";
import { Mark } from "@/components/dial";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { column, space } from "@/constants/metrics";
import { floating } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import { i18n } from "@/lib/i18n";
import { alertId } from "@/lib/push-gateway";
import { dismissAlert, tapAlert, useFakePush } from "./fake-push";

/** Plays the part of the system's notification banners. */
export function FiredAlerts() {
  const styles = useStyles();
  const fired = useFakePush((state) => state.fired);
  return (
    <Stack gap="sm" role="log" aria-label="System notifications" style={styles.shade}>
      {fired.map((alert) => {
        const { title, body, action } = alert.content;
        return (
          <Card key={alertId(alert)} style={styles.banner}>
            <Inline gap="md">
              <Mark size={32} />
              <Touchable onPress={() => tapAlert(alert)} style={styles.text}>
                <Text variant="strong">{title}</Text>
                <Text variant="caption" colour="soft">
                  {body}
                </Text>
              </Touchable>
              <IconButton
                label={i18n.t("close")}
                icon="close"
                variant="quiet"
                onPress={() => dismissAlert(alert)}
              />
            </Inline>
            {action && (
              <Button
                label={action.label}
                variant="secondary"
                compact
                onPress={() => tapAlert(alert, action.id)}
              />
            )}
          </Card>
        );
      })}
    </Stack>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    shade: { position: "absolute", top: 56, left: space.sm, right: space.sm },
    banner: {
      ...column,
      ...floating(palette),
      maxWidth: 440,
      padding: space.md,
      backgroundColor: palette.raised,
    },
    text: { flex: 1 },
  }),
);
