import { addMinutes, inPrague, pragueDate, type When } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/chip";
import { PickerChip } from "@/components/picker-chip";
import { Inline } from "@/components/stack";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import type { JourneyTime } from "../lib/journey-pages";
import { useJourneyPreferences } from "../lib/journey-preferences";

type Field = keyof JourneyTime;

/** How far ahead the picker opens. */
const SUGGESTED_MIN: Record<Field, number> = { departAt: 0, arriveBy: 60 };

interface Props {
  time: JourneyTime;
  onChange: (time: JourneyTime) => void;
}

export function JourneyFilters({ time, onChange }: Props) {
  const { t } = useTranslation("journeys");
  const format = useFormat();
  const { clock } = useRuntime();
  const { stepFree } = useJourneyPreferences();

  const at = time.arriveBy ?? time.departAt;
  const set = (field: Field, when: When) =>
    onChange({ [field]: inPrague(when).startOf("minute").toISOString() });
  const move = (to: Date) => set(time.arriveBy ? "arriveBy" : "departAt", to);

  return (
    <Inline wrap gap="none" style={styles.chips}>
      <Chip role="radio" label={t("time.now")} chosen={!at} onPress={() => onChange({})} />
      {(["departAt", "arriveBy"] as const).map((field) => (
        <Chip
          key={field}
          role="radio"
          label={t(`time.${field}`)}
          chosen={time[field] !== undefined}
          onPress={() => set(field, at ?? addMinutes(clock.now(), SUGGESTED_MIN[field]))}
        />
      ))}
      {at && (
        <Inline>
          <PickerChip
            mode="date"
            label={format.day(pragueDate(at))}
            title={t("time.choose.date")}
            value={new Date(at)}
            onPick={move}
          />
          <PickerChip
            mode="time"
            opensAtOnce
            label={format.clockTime(at)}
            title={t("time.choose.time")}
            value={new Date(at)}
            onPick={move}
          />
        </Inline>
      )}
      <Chip
        role="checkbox"
        label={t("stepFree.label")}
        chosen={stepFree}
        onPress={() => useJourneyPreferences.setState({ stepFree: !stepFree })}
      />
    </Inline>
  );
}

// Rows need no gap, as a chip's target is already taller than the chip.
const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
