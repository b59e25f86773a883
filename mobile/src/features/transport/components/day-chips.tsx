import { addDays, MINUTE_MS, pragueDate, type CalendarDate } from "@orloj/common";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/chip";
import { PickerChip } from "@/components/picker-chip";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";

interface Props {
  /** Undefined stands for "from now". */
  date: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export const DayChips = memo(function DayChips({ date, onChange }: Props) {
  const { t } = useTranslation("transport");
  const format = useFormat();
  const today = pragueDate(useNow(MINUTE_MS));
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
      <PickerChip
        label={isFarDay ? format.day(date) : t("stop.date")}
        chosen={isFarDay}
        title={t("stop.chooseDate")}
        mode="date"
        value={new Date(`${date ?? today}T12:00:00Z`)}
        onPick={(picked) => onChange(pragueDate(picked))}
      />
    </ChipRow>
  );
});
