import { inPrague, pragueDate, pragueInstant } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { corner, space } from "@/constants/metrics";
import { usePalette, useScheme } from "@/hooks/use-theme";
import type { DateTimePickerProps } from "@/lib/services";

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onPick,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [parts, setParts] = useState({
    date: pragueDate(value),
    time: inPrague(value).format("HH:mm"),
  });

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t("done")}
          disabled={!parts[mode]}
          onPress={() => onPick(pragueInstant(parts.date, parts.time))}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={parts[mode]}
        onChange={({ target }) => setParts({ ...parts, [mode]: target.value })}
        style={{
          padding: space.md,
          font: "18px system-ui",
          colorScheme: useScheme(),
          color: palette.text,
          background: palette.tile,
          border: `1px solid ${palette.borderStrong}`,
          borderRadius: corner.lg,
        }}
      />
    </Sheet>
  );
}
