import { pragueDate, tidyPlate } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, ChipRow } from "@/components/chip";
import { SearchField } from "@/components/search-field";
import { Stack } from "@/components/stack";
import { space } from "@/constants/metrics";
import { useVehicles } from "@/features/vehicles";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import type { HistoryFilter } from "../api/sessions";

const MAX_TYPED_LENGTH = 16;

interface Props {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

/** A plate can also be typed, since a fine may be for a car that has been sold since. */
export function HistoryFilterBar({ filter: { plate, date }, onChange }: Props) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const { DateTimePicker, clock } = useRuntime();
  const vehicles = useVehicles().data ?? [];
  const [isPickingDate, setPickingDate] = useState(false);

  return (
    <Stack gap="xs" style={styles.bar}>
      <SearchField
        label={t("history.plate")}
        value={plate ?? ""}
        autoCapitalize="characters"
        maxLength={MAX_TYPED_LENGTH}
        onChangeText={(typed) => onChange({ date, plate: tidyPlate(typed) || undefined })}
      />
      <ChipRow>
        {date ? (
          <Chip
            label={format.day(date)}
            icon="close"
            chosen
            accessibilityHint={t("history.clearDate")}
            onPress={() => onChange({ plate })}
          />
        ) : (
          <Chip
            label={t("history.date")}
            icon="calendar-outline"
            onPress={() => setPickingDate(true)}
          />
        )}
        {vehicles.map((vehicle) => (
          <Chip
            key={vehicle.id}
            role="checkbox"
            label={vehicle.plate}
            chosen={vehicle.plate === plate}
            onPress={() =>
              onChange({ date, plate: vehicle.plate === plate ? undefined : vehicle.plate })
            }
          />
        ))}
      </ChipRow>
      {isPickingDate && (
        <DateTimePicker
          title={t("history.date")}
          mode="date"
          value={clock.now()}
          onDismiss={() => setPickingDate(false)}
          onPick={(picked) => {
            setPickingDate(false);
            onChange({ plate, date: pragueDate(picked) });
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingTop: space.xs } });
