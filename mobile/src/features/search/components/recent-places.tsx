import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/row";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { forgetRecents, useKnownPlaces } from "../lib/known-places";
import { placeKey } from "../lib/place-lists";
import { PlaceRow, type PlaceHandlers } from "./place-row";

export function RecentPlaces(handlers: PlaceHandlers) {
  const { t } = useTranslation("search");
  const recents = useKnownPlaces((known) => known.recents);
  if (recents.length === 0) {
    return (
      <Text variant="small" colour="muted" centred>
        {t("hint")}
      </Text>
    );
  }
  return (
    <Stack gap="xs">
      <RowGroup title={t("recent.title")}>
        {recents.map((place) => (
          <PlaceRow key={placeKey(place)} place={place} {...handlers} />
        ))}
      </RowGroup>
      <Button compact variant="quiet" label={t("recent.clear")} onPress={forgetRecents} />
    </Stack>
  );
}
