import { pragueDate, tidyPlate } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, ChipRow } from "@/components/chip";
import { PickerChip } from "@/components/picker-chip";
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
  const { clock } = useRuntime();
  const vehicles = useVehicles().data ?? [];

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
          <PickerChip
            label={t("history.date")}
            title={t("history.date")}
            mode="date"
            value={clock.now()}
            onPick={(picked) => onChange({ plate, date: pragueDate(picked) })}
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
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingTop: space.xs } });
