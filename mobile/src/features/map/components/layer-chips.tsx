import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/chip";
import { useMapLayers } from "../lib/map-layers";

const CHIPS = [
  { layer: "vehicles", icon: "train" },
  { layer: "bikes", icon: "bicycle" },
  { layer: "cars", icon: "car-sport" },
  { layer: "chargers", icon: "flash" },
] as const;

export function LayerChips() {
  const { t } = useTranslation("map");
  const shown = useMapLayers();
  return (
    <ChipRow>
      {CHIPS.map(({ layer, icon }) => (
        <Chip
          key={layer}
          role="checkbox"
          label={t(`layers.${layer}`)}
          icon={shown[layer] ? icon : `${icon}-outline`}
          chosen={shown[layer]}
          onPress={() => useMapLayers.setState({ [layer]: !shown[layer] })}
        />
      ))}
    </ChipRow>
  );
}
