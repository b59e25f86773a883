import { CITY_CENTRE } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Row, RowGroup } from "@/components/row";
import { useRuntime } from "@/hooks/use-runtime";
import type { PageProps } from "@/lib/navigation";
import { askForLocation } from "@/lib/position";
import { PlaceFinder } from "../components/place-finder";
import { SavedPlaces } from "../components/saved-places";
import { rememberPlace } from "../lib/known-places";
import type { TripEnd } from "../lib/trip";

export function OriginPage({ route, navigation }: PageProps<"SearchOrigin">) {
  const { t } = useTranslation(["search", "general"]);
  const { openSettings } = useRuntime();
  const [isLocationRefused, setLocationRefused] = useState(false);

  const startAt = (origin: TripEnd) =>
    navigation.popTo("SearchResults", { origin, destination: route.params.destination });

  async function startHere() {
    if ((await askForLocation()) === "granted") startAt("here");
    else setLocationRefused(true);
  }

  return (
    <PlaceFinder
      label={t("whereFrom")}
      onPick={(place) => {
        rememberPlace(place);
        startAt(place);
      }}
    >
      {isLocationRefused && (
        <Banner
          tone="warning"
          icon="location-outline"
          message={t("locationRefused")}
          action={{ label: t("general:openSettings"), onPress: openSettings }}
        />
      )}
      <RowGroup>
        <Row icon="navigate-outline" title={t("myLocation")} onPress={() => void startHere()} />
        <Row
          icon="business-outline"
          title={t("cityCentre")}
          onPress={() => startAt({ name: t("cityCentre"), kind: "locality", ...CITY_CENTRE })}
        />
      </RowGroup>
      <SavedPlaces onPick={startAt} />
    </PlaceFinder>
  );
}
