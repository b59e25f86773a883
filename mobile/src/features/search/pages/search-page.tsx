import type { Place } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useLoadJourneysAhead } from "@/features/journeys";
import { openZoneSheet } from "@/features/parking";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { PlaceFinder } from "../components/place-finder";
import { SavedPlaces } from "../components/saved-places";
import { useHere } from "../hooks/use-here";
import { rememberPlace } from "../lib/known-places";

export function SearchPage() {
  const { t } = useTranslation("search");
  const navigation = useAppNavigation();
  // The results start from where the user is as they open, so this one mustn't lag behind.
  const origin = useHere(0);
  const loadJourneys = useLoadJourneysAhead();

  function planAhead(destination: Place) {
    if (!destination.zone) loadJourneys({ origin, destination });
  }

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
    <PlaceFinder label={t("whereTo")} onLikely={planAhead} onPick={open}>
      <SavedPlaces onLikely={planAhead} onPick={travelTo} />
    </PlaceFinder>
  );
}
