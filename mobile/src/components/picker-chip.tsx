import { useState } from "react";
import { useRuntime } from "@/hooks/use-runtime";
import { Chip } from "./chip";

interface Props {
  label: string;
  chosen?: boolean;
  /** The picker's heading. */
  title: string;
  mode: "date" | "time";
  value: Date;
  /** Opens the picker as the chip appears. */
  opensAtOnce?: boolean;
  onPick: (picked: Date) => void;
}

/** A chip that opens the system's picker of a date or a time. */
export function PickerChip({ label, chosen, opensAtOnce = false, onPick, ...picker }: Props) {
  const { DateTimePicker } = useRuntime();
  const [isPicking, setPicking] = useState(opensAtOnce);
  return (
    <>
      <Chip
        icon={picker.mode === "date" ? "calendar-outline" : "time-outline"}
        label={label}
        chosen={chosen}
        accessibilityHint={picker.title}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          {...picker}
          onDismiss={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onPick(picked);
          }}
        />
      )}
    </>
  );
}
