import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { corner, space } from "@/constants/metrics";
import type { Tone } from "@/constants/palette";
import { useIsCramped } from "@/hooks/use-cramped";
import { themed } from "@/hooks/use-theme";
import { Icon, IconTile, type IconName } from "./icon";
import { Section } from "./section";
import { Stack } from "./stack";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface RowProps extends TouchableProps {
  title: string | ReactElement;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
}

export function Row({ title, subtitle, icon, tone, leading, trailing, style, ...props }: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <RowIcon name={icon} tone={tone} />)}
      <Stack gap="none" grow>
        {typeof title === "string" ? (
          <Text colour={tone === "danger" ? tone : "text"}>{title}</Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="caption" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} colour="muted" />)}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

/** It only decorates, so it gives its room to large text. */
function RowIcon(props: { name: IconName; tone?: Tone }) {
  return useIsCramped() ? null : <IconTile size={36} {...props} />;
}

/** Rows in one bordered card, with a line between each two. */
export function RowGroup({
  title,
  children,
  role,
}: { title?: string } & Pick<ViewProps, "children" | "role">) {
  const styles = useStyles();
  const group = (
    <View role={role} aria-label={role && title} style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
  return title ? <Section title={title}>{group}</Section> : group;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      minHeight: 56,
      paddingHorizontal: space.lg,
      paddingVertical: 10,
    },
    group: {
      overflow: "hidden",
      borderRadius: corner.xl,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    divided: { borderTopWidth: 1, borderTopColor: palette.border },
  }),
);
