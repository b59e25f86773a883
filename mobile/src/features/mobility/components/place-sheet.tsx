import { distanceM, SECOND_MS, walkingMinutes } from "@orloj/common";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FactGrid, type Fact } from "@/components/fact-grid";
import { Icon } from "@/components/icon";
import { Pin } from "@/components/map/pin";
import { Sheet } from "@/components/sheet";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { usePosition } from "@/hooks/use-position";
import { MOBILITY_ICONS, pinOf, type MobilityPlace } from "../lib/pins";

interface Props {
  place: MobilityPlace;
  title: string;
  subtitle: (string | null)[];
  facts: Fact[];
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** What every pin's sheet has: its facts, how far away it is, and how old its data is. */
export function PlaceSheet({ place, subtitle, facts, children, ...sheet }: Props) {
  const { t } = useTranslation("mobility");
  const format = useFormat();
  const position = usePosition();
  const now = useNow(15 * SECOND_MS);
  const colour = pinOf(place).isGrey ? "unavailable" : place.kind;

  const distance = (metres: number): Fact => ({
    label: t("distance"),
    value: format.distance(metres),
    // People drive to a charger.
    note:
      place.kind === "charger"
        ? undefined
        : t("walk", { duration: format.duration(walkingMinutes(metres)) }),
  });

  return (
    <Sheet
      leading={<Pin colour={colour} icon={MOBILITY_ICONS[place.kind]} size={44} />}
      subtitle={subtitle.filter(Boolean).join(" · ")}
      {...sheet}
    >
      <FactGrid facts={position ? [...facts, distance(distanceM(position, place))] : facts} />
      {children}
      <Inline gap="xs">
        <Icon name="time-outline" size={14} colour="muted" />
        <Text variant="caption" colour="muted">
          {t("updated", { age: format.age(now - Date.parse(place.updatedAt)) })}
        </Text>
      </Inline>
    </Sheet>
  );
}
