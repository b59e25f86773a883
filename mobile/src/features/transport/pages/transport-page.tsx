import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { SearchField } from "@/components/search-field";
import { Section } from "@/components/section";
import { Stack } from "@/components/stack";
import { FixedText, Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useLines } from "../api/transit";
import { FavouriteCard } from "../components/favourite-card";
import { LineGrid } from "../components/line-grid";
import { SearchResults } from "../components/search-results";
import { useFavourites, type FavouriteStop } from "../lib/favourites";

export function TransportPage() {
  const { t } = useTranslation(["transport", "general"]);
  const [text, setText] = useState("");
  const typed = useDeferredValue(text.trim());
  const lines = useLines();
  // Read here, as in a browser the list's header sleeps through what changes under another page.
  const { stops } = useFavourites();

  return (
    <Page title={t("general:tabs.Transport")} unscrolled>
      <Stack style={styles.top}>
        <SearchField label={t("search.label")} value={text} onChangeText={setText} />
        {typed === "" && (
          <FixedText>
            <SavedAge query={lines} />
          </FixedText>
        )}
      </Stack>
      {typed === "" ? (
        <LineGrid
          lines={lines.data}
          header={<Favourites stops={stops} />}
          whenEmpty={
            <QueryView query={lines}>
              {() => (
                <EmptyState icon="train-outline" title={t("noLines")} hint={t("noLinesHint")} />
              )}
            </QueryView>
          }
        />
      ) : (
        <SearchResults typed={typed} lines={lines.data} />
      )}
    </Page>
  );
}

function Favourites({ stops }: { stops: FavouriteStop[] }) {
  const { t } = useTranslation("transport");
  return (
    <Stack style={styles.favourites}>
      <Section title={t("favourites.title")}>
        {stops.map((stop) => (
          <FavouriteCard key={stop.id} stop={stop} />
        ))}
        {stops.length === 0 && (
          <Text variant="small" colour="muted">
            {t("favourites.none")}
          </Text>
        )}
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  favourites: { paddingVertical: space.sm },
});
