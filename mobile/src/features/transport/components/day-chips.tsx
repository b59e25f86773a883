import { addDays, pragueDate, pragueInstant, type CalendarDate } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/chip";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";

interface Props {
  today: CalendarDate;
  /** Undefined stands for "from now". */
  date: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export function DayChips({ today, date, onChange }: Props) {
  const { t } = useTranslation("transport");
  const format = useFormat();
  const { DateTimePicker } = useRuntime();
  const [isPicking, setPicking] = useState(false);
  const nearDays = [today, addDays(today, 1)];
  const isFarDay = date !== undefined && !nearDays.includes(date);

  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t("now")}
        chosen={date === undefined}
        onPress={() => onChange(undefined)}
      />
      {nearDays.map((day) => (
        <Chip
          key={day}
          role="radio"
          label={format.day(day)}
          chosen={day === date}
          onPress={() => onChange(day)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        label={isFarDay ? format.day(date) : t("stop.date")}
        chosen={isFarDay}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          title={t("stop.chooseDate")}
          mode="date"
          value={pragueInstant(date ?? today, "12:00")}
          onDismiss={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onChange(pragueDate(picked));
          }}
        />
      )}
    </ChipRow>
  );
}
