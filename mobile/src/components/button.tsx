import { ActivityIndicator, StyleSheet } from "react-native";
import { CONTROL_HEIGHT, corner, space, TOUCH_SIZE } from "@/constants/metrics";
import { floating, tinted, type ColourName } from "@/constants/palette";
import { themed, usePalette } from "@/hooks/use-theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { SpringTouchable, type TouchableProps } from "./touchable";

const LABEL_COLOURS = {
  primary: "onFill",
  secondary: "text",
  quiet: "accent",
  danger: "danger",
  destructive: "onFill",
} satisfies Record<string, ColourName>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  compact,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const colour = LABEL_COLOURS[variant];
  return (
    <SpringTouchable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={palette[colour]} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={colour} size={compact ? 18 : 20} />
      )}
      <Text variant="strong" colour={colour} centred style={compact && styles.compactLabel}>
        {label}
      </Text>
    </SpringTouchable>
  );
}

interface IconButtonProps extends TouchableProps {
  /** Read out in place of the icon. */
  label: string;
  icon: IconName;
  colour?: ColourName;
  variant?: "secondary" | "quiet" | "floating";
}

export function IconButton({
  label,
  icon,
  colour,
  variant = "secondary",
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <SpringTouchable aria-label={label} style={[styles.round, styles[variant], style]} {...props}>
      <Icon name={icon} colour={colour} size={22} />
    </SpringTouchable>
  );
}

const useStyles = themed((palette) => {
  const centred = {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: "transparent",
  } as const;
  return StyleSheet.create({
    button: {
      ...centred,
      flexDirection: "row",
      gap: space.sm,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: corner.lg,
    },
    compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
    compactLabel: { fontSize: 15 },
    round: { ...centred, width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: corner.pill },
    primary: { backgroundColor: palette.accentFill },
    secondary: { backgroundColor: palette.tile, borderColor: palette.border },
    quiet: {},
    danger: tinted(palette.danger),
    destructive: { backgroundColor: palette.dangerFill },
    floating: floating(palette),
  });
});
