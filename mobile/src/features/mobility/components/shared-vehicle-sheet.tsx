import type { SharedVehicle } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/button";
import type { Fact } from "@/components/fact-grid";
import { useFormat } from "@/hooks/use-format";
import { PlaceSheet } from "./place-sheet";

interface Props {
  vehicle: SharedVehicle;
  onClose: () => void;
}

export function SharedVehicleSheet({ vehicle, onClose }: Props) {
  const { t } = useTranslation("mobility");
  const format = useFormat();
  const { kind, operator, stationName, model, available, renting, rangeM, rentalUrl } = vehicle;
  const isStation = stationName !== undefined;
  const what = t(isStation ? `${kind}.station` : `${kind}.name`);
  const name = stationName ?? model;

  function availability(): Omit<Fact, "label"> {
    if (available === null)
      return { value: t("unknown"), note: t(isStation ? "countTooOld" : "maybeGone") };
    if (!renting) return { value: t("notRenting"), note: t("notRentingHint") };
    if (!isStation) return { value: t("free") };
    return { value: available > 0 ? t(`${kind}.count`, { count: available }) : t(`${kind}.none`) };
  }

  return (
    <PlaceSheet
      place={vehicle}
      title={name ?? what}
      subtitle={name ? [what, operator] : [operator]}
      facts={[
        { label: t("availability"), ...availability() },
        ...(rangeM ? [{ label: t("range"), value: format.distance(rangeM) }] : []),
      ]}
      footer={
        rentalUrl && (
          <Button
            icon="open-outline"
            label={t("open", { operator })}
            onPress={() => void Linking.openURL(rentalUrl)}
          />
        )
      }
      onClose={onClose}
    />
  );
}
