import type { Place } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { openZoneSheet } from "@/features/parking";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { PlaceFinder } from "../components/place-finder";
import { SavedPlaces } from "../components/saved-places";
import { rememberPlace } from "../lib/known-places";

export function SearchPage() {
  const { t } = useTranslation("search");
  const navigation = useAppNavigation();

  function travelTo(destination: Place) {
    Keyboard.dismiss();
    navigation.navigate("SearchResults", { origin: "here", destination });
  }

  function open(place: Place) {
    rememberPlace(place);
    if (!place.zone) return travelTo(place);
    navigation.popTo("Tabs", { screen: "Map" });
    openZoneSheet({ zoneCode: place.zone.code });
  }

  return (
    <PlaceFinder label={t("whereTo")} onPick={open}>
      <SavedPlaces onPick={travelTo} />
    </PlaceFinder>
  );
}
