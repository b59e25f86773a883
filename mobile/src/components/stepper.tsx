import { selectionAsync } from "expo-haptics";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { corner, space } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { IconButton } from "./button";
import { Inline, Stack } from "./stack";
import { Text } from "./text";

const HOLD_DELAY_MS = 350;
const REPEAT_MS = 110;

interface Props {
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** The value in words. */
  text: string;
  caption?: string;
  lessLabel: string;
  moreLabel: string;
  disabled?: boolean;
}

/** Holding a button keeps it stepping. */
export function Stepper({
  value,
  min,
  max,
  step,
  onChange,
  text,
  caption,
  lessLabel,
  moreLabel,
  disabled = false,
}: Props) {
  const styles = useStyles();
  const [heldStep, setHeldStep] = useState<number>();

  const canMove = (by: number) => !disabled && value + by >= min && value + by <= max;
  function move(by: number) {
    if (!canMove(by)) return setHeldStep(undefined);
    void selectionAsync();
    onChange(value + by);
  }

  const repeat = useEffectEvent(move);
  useEffect(() => {
    if (heldStep === undefined) return;
    const timer = setInterval(() => repeat(heldStep), REPEAT_MS);
    return () => clearInterval(timer);
  }, [heldStep]);

  const moving = (by: number) => ({
    disabled: !canMove(by),
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => move(by),
    onLongPress: () => {
      move(by);
      setHeldStep(by);
    },
    onPressOut: () => setHeldStep(undefined),
    style: styles.button,
  });

  return (
    <Inline style={styles.stepper}>
      <IconButton label={lessLabel} icon="remove" {...moving(-step)} />
      <Stack gap="none" grow accessible aria-live="polite">
        <Text variant="headline" centred tabular>
          {text}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" colour="muted" centred tabular>
            {caption}
          </Text>
        )}
      </Stack>
      <IconButton label={moreLabel} icon="add" {...moving(step)} />
    </Inline>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    stepper: {
      padding: space.sm,
      borderRadius: corner.xl,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.tile,
    },
    button: {
      width: 52,
      height: 52,
      borderRadius: corner.lg,
      borderColor: palette.borderStrong,
      backgroundColor: palette.raised,
    },
  }),
);
