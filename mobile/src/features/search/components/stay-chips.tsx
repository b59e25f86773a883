import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "@/components/chip";
import { Section } from "@/components/section";
import { Inline, Stack } from "@/components/stack";
import { useFormat } from "@/hooks/use-format";
import { PARKING_ORDERS, type StayChoice } from "../lib/parking-options";

const STAYS_MIN = [30, 60, 120, 180, 240, 360, 480, 720, 1440];
const ORDER_ICONS = { nearest: "walk-outline", cheapest: "pricetag-outline" } as const;

interface Props {
  choice: StayChoice;
  onChange: (choice: StayChoice) => void;
}

export function StayChips({ choice, onChange }: Props) {
  const { t } = useTranslation("search");
  const format = useFormat();
  return (
    <Stack gap="none">
      <Section title={t("car.stay")} />
      <View role="radiogroup" aria-label={t("car.stay")}>
        <ChipRow>
          <Chip
            role="radio"
            label={t("car.anyStay")}
            chosen={choice.stayMin === undefined}
            onPress={() => onChange({ stayMin: undefined, order: "nearest" })}
          />
          {STAYS_MIN.map((stayMin) => (
            <Chip
              key={stayMin}
              role="radio"
              label={format.duration(stayMin)}
              chosen={stayMin === choice.stayMin}
              onPress={() => onChange({ ...choice, stayMin })}
            />
          ))}
        </ChipRow>
      </View>
      {choice.stayMin !== undefined && (
        <Inline wrap role="radiogroup" aria-label={t("car.order")}>
          {PARKING_ORDERS.map((order) => (
            <Chip
              key={order}
              role="radio"
              icon={ORDER_ICONS[order]}
              label={t(`car.${order}`)}
              chosen={order === choice.order}
              onPress={() => onChange({ ...choice, order })}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
