import { isCarPark, type Place } from "@orloj/common";
import { memo } from "react";
import { Row } from "@/components/row";
import { useZoneWording, ZoneTile } from "@/features/zones";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { groupOf } from "../lib/place-groups";

const MOST_LINES_NAMED = 5;

export interface PlaceHandlers {
  /** The place will probably be picked, as when a finger has come down on it. */
  onLikely?: (place: Place) => void;
  onPick: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  onLikely,
  onPick,
}: PlaceHandlers & { place: Place }) {
  const t = useRowTranslation("search");
  const { locale } = useFormat();
  const wording = useZoneWording();
  const { name, nameEn, district, zone, lineCodes = [] } = place;
  const group = groupOf(place.kind);

  const lines = lineCodes.slice(0, MOST_LINES_NAMED).join(", ");
  const facts = zone
    ? [!isCarPark(zone.type) && zone.name, wording.typeName(zone.type), district]
    : [
        locale === "en" && nameEn && nameEn !== name ? nameEn : t(`groups.${group.name}`),
        district,
        lineCodes.length > MOST_LINES_NAMED ? `${lines}…` : lines,
      ];

  return (
    <Row
      title={name}
      subtitle={facts.filter(Boolean).join(" · ")}
      icon={group.icon}
      tone={place.stopId ? "accent" : "muted"}
      leading={zone && <ZoneTile type={zone.type} />}
      onPressIn={() => onLikely?.(place)}
      onPress={() => onPick(place)}
    />
  );
});
