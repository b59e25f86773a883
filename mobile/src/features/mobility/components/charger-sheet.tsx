import type { Charger } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/row";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";
import { PlaceSheet } from "./place-sheet";

interface Props {
  charger: Charger & { kind: "charger" };
  onClose: () => void;
}

export function ChargerSheet({ charger, onClose }: Props) {
  const { t } = useTranslation("mobility");
  const { locale } = useFormat();
  const { title, operator, address, available, points, connectors } = charger;
  const availability =
    available === null
      ? { value: t("unknown"), note: t("charger.points", { count: points }) }
      : { value: t("charger.free", { available, points }) };

  return (
    <PlaceSheet
      place={charger}
      title={title}
      subtitle={[operator ?? t("charger.name"), address === title ? null : address]}
      facts={[{ label: t("availability"), ...availability }]}
      onClose={onClose}
    >
      <RowGroup title={t("charger.connectors")}>
        {connectors.map(({ type, powerKW, count }, index) => (
          <Row
            key={index}
            title={type}
            subtitle={[t("charger.count", { count }), !powerKW && t("charger.powerUnknown")]
              .filter(Boolean)
              .join(" · ")}
            trailing={
              powerKW ? (
                <Text variant="strong" tabular>
                  {t("charger.power", { power: powerKW.toLocaleString(locale) })}
                </Text>
              ) : null
            }
          />
        ))}
      </RowGroup>
    </PlaceSheet>
  );
}
