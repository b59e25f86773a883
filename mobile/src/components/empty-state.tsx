import { StyleSheet } from "react-native";
import { space } from "@/constants/metrics";
import type { Tone } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import type { Action } from "./banner";
import { Button } from "./button";
import { Card } from "./card";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, hint, action }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text variant="strong" centred>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" colour="muted" centred>
          {hint}
        </Text>
      )}
      {action && <Button compact {...action} />}
    </Card>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      alignItems: "center",
      paddingHorizontal: space.xl,
      paddingVertical: space.xxl,
      borderStyle: "dashed",
      borderColor: palette.borderStrong,
    },
  }),
);
