import { MINUTE_MS, type LatLon, type NearbyZone } from "@orloj/common";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Stack } from "@/components/stack";
import { TopFirst } from "@/components/top-first";
import { useNow } from "@/hooks/use-now";
import { parkingOptions, type StayChoice } from "../lib/parking-options";
import { OptionCard } from "./option-card";
import { OptionsMap } from "./options-map";

const SHOWN_AT_FIRST = 5;
const CARDS_IN_VIEW = 3;

interface Props {
  destination: LatLon;
  zones: NearbyZone[];
  choice: StayChoice;
  onOpenZone: (code: string) => void;
  /** The controls, which go between the map and the list. */
  children: ReactNode;
}

export function NearbyParking({ destination, zones, choice, onOpenZone, children }: Props) {
  const { t } = useTranslation("search");
  const now = useNow(MINUTE_MS);
  const [showsAll, setShowsAll] = useState(false);
  const options = useMemo(() => parkingOptions(zones, { ...choice, now }), [zones, choice, now]);
  const shown = useMemo(
    () => (showsAll ? options : options.slice(0, SHOWN_AT_FIRST)),
    [options, showsAll],
  );

  return (
    <>
      <OptionsMap destination={destination} options={shown} onOpenZone={onOpenZone} />
      <Stack gap="sm">
        {children}
        <Stack gap="sm" role="list" aria-label={t("car.list")}>
          <TopFirst inView={CARDS_IN_VIEW}>
            {shown.map((option, index) => (
              <OptionCard
                key={option.zone.code}
                option={option}
                number={index + 1}
                now={now}
                onOpenZone={onOpenZone}
              />
            ))}
          </TopFirst>
        </Stack>
        {shown.length < options.length && (
          <Button
            compact
            variant="secondary"
            label={t("car.moreOptions", { count: options.length - shown.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Stack>
    </>
  );
}
