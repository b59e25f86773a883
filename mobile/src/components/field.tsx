import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { CONTROL_HEIGHT, corner, space, textGrowth } from "@/constants/metrics";
import { withOpacity } from "@/constants/palette";
import { useAnnouncement } from "@/hooks/use-announcement";
import { themed, usePalette, useScheme } from "@/hooks/use-theme";
import { Icon, type IconName } from "./icon";
import { Inline, Stack } from "./stack";
import { Text } from "./text";

export interface FieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where an icon and a placeholder say it all. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const highlight = error === undefined ? palette.accent : palette.danger;
  useAnnouncement(error);
  return (
    <Stack style={styles.field}>
      {!hideLabel && (
        <Text variant="label" colour="soft" aria-hidden>
          {label}
        </Text>
      )}
      <Inline
        style={[
          styles.box,
          (focused || error !== undefined) && { borderColor: highlight },
          focused && { boxShadow: `0 0 0 3px ${withOpacity(highlight, 0.2)}` },
        ]}
      >
        {icon && <Icon name={icon} colour="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accentFill}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={textGrowth.full}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </Inline>
      {error !== undefined ? (
        <Text variant="caption" colour="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" colour="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      paddingLeft: space.md,
      borderRadius: corner.lg,
      borderWidth: 1,
      borderColor: palette.borderStrong,
      backgroundColor: palette.card,
    },
    // The box shows the focus, in place of the browser's outline.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT - 2,
      paddingRight: space.md,
      fontSize: 16,
      color: palette.text,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
  }),
);
