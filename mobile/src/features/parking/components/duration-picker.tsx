import { STAY_STEP_MIN, type When } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/chip";
import { Inline, Stack } from "@/components/stack";
import { Stepper } from "@/components/stepper";
import { useFormat } from "@/hooks/use-format";
import { presetsUpTo } from "../lib/stay";

interface Props {
  minutes: number;
  mostMin: number;
  endAt: When;
  amountMinor: number;
  disabled: boolean;
  onChange: (minutes: number) => void;
}

export function DurationPicker({
  minutes,
  mostMin,
  endAt,
  amountMinor,
  disabled,
  onChange,
}: Props) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const presets = presetsUpTo(mostMin);
  return (
    <Stack gap="xs">
      <Stepper
        value={minutes}
        min={STAY_STEP_MIN}
        max={mostMin}
        step={STAY_STEP_MIN}
        text={format.duration(minutes)}
        caption={`${t("until", { time: format.time(endAt) })} · ${format.money(amountMinor)}`}
        lessLabel={t("stay.less")}
        moreLabel={t("stay.more")}
        disabled={disabled}
        onChange={onChange}
      />
      {presets.length > 1 && (
        <Inline
          gap="none"
          wrap
          role="radiogroup"
          aria-label={t("stay.presets")}
          style={styles.presets}
        >
          {presets.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={format.duration(preset)}
              chosen={preset === minutes}
              disabled={disabled}
              onPress={() => onChange(preset)}
              style={styles.preset}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ presets: { columnGap: 6 }, preset: { flexGrow: 1 } });
