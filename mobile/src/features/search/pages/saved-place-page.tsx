import type { Place } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/row";
import type { PageProps } from "@/lib/navigation";
import { PlaceFinder } from "../components/place-finder";
import { savePlace, useKnownPlaces } from "../lib/known-places";

export function SavedPlacePage({ route, navigation }: PageProps<"SavedPlace">) {
  const { t } = useTranslation("search");
  const { savedAs } = route.params;
  const saved = useKnownPlaces((known) => known[savedAs]);

  function save(place: Place | null) {
    savePlace(savedAs, place);
    navigation.goBack();
  }

  return (
    <PlaceFinder label={t(`${savedAs}.field`)} onPick={save}>
      {saved && (
        <RowGroup>
          <Row
            icon="trash-outline"
            tone="danger"
            title={t(`${savedAs}.remove`)}
            subtitle={saved.name}
            trailing={false}
            onPress={() => save(null)}
          />
        </RowGroup>
      )}
    </PlaceFinder>
  );
}
