import { addMinutes, inPrague, pragueDate, type When } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/chip";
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
  const { clock, DateTimePicker } = useRuntime();
  const { stepFree } = useJourneyPreferences();
  const [picking, setPicking] = useState<"date" | "time">();

  const at = time.arriveBy ?? time.departAt;
  const set = (field: Field, when: When) =>
    onChange({ [field]: inPrague(when).startOf("minute").toISOString() });
  const choose = (field: Field) => {
    set(field, at ?? addMinutes(clock.now(), SUGGESTED_MIN[field]));
    if (!at) setPicking("time");
  };

  return (
    <Inline wrap gap="none" style={styles.chips}>
      <Chip role="radio" label={t("time.now")} chosen={!at} onPress={() => onChange({})} />
      {(["departAt", "arriveBy"] as const).map((field) => (
        <Chip
          key={field}
          role="radio"
          label={t(`time.${field}`)}
          chosen={time[field] !== undefined}
          onPress={() => choose(field)}
        />
      ))}
      {at && (
        <Inline>
          <Chip
            icon="calendar-outline"
            label={format.day(pragueDate(at))}
            accessibilityHint={t("time.choose.date")}
            onPress={() => setPicking("date")}
          />
          <Chip
            icon="time-outline"
            label={format.clockTime(at)}
            accessibilityHint={t("time.choose.time")}
            onPress={() => setPicking("time")}
          />
        </Inline>
      )}
      <Chip
        role="checkbox"
        label={t("stepFree.label")}
        chosen={stepFree}
        onPress={() => useJourneyPreferences.setState({ stepFree: !stepFree })}
      />
      {at && picking && (
        <DateTimePicker
          title={t(`time.choose.${picking}`)}
          mode={picking}
          value={new Date(at)}
          onPick={(picked) => {
            setPicking(undefined);
            set(time.arriveBy ? "arriveBy" : "departAt", picked);
          }}
          onDismiss={() => setPicking(undefined)}
        />
      )}
    </Inline>
  );
}

// Rows need no gap, as a chip's target is already taller than the chip.
const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
