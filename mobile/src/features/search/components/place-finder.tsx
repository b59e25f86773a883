import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { RowGroup } from "@/components/row";
import { SearchField } from "@/components/search-field";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePosition } from "@/hooks/use-position";
import { usePrefetch } from "@/hooks/use-prefetch";
import { useSuggestions } from "../api/suggestions";
import { useKnownPlaces } from "../lib/known-places";
import { knownFirst, placeKey } from "../lib/place-lists";
import { PlaceRow, type PlaceHandlers } from "./place-row";
import { RecentPlaces } from "./recent-places";

const TELLING_LETTERS = 4;
const TYPING_PAUSE_MS = 200;

interface Props extends PlaceHandlers {
  label: string;
  /** Shown above the recent places until something is typed. */
  children?: ReactNode;
}

/** A page that suggests places as the user types. */
export function PlaceFinder({ label, children, ...handlers }: Props) {
  const { t } = useTranslation("search");
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState("");
  const text = typed.trim();
  const suggestions = useSuggestions(text, usePosition());
  const { home, work, recents } = useKnownPlaces();
  const known = [home, work, ...recents].filter((place) => place !== null);
  const places = knownFirst(text, known, suggestions.data);

  const likeliest = text.length >= TELLING_LETTERS ? places[0] : undefined;
  usePrefetch(
    [likeliest && placeKey(likeliest)],
    () => {
      if (likeliest) handlers.onLikely?.(likeliest);
    },
    TYPING_PAUSE_MS,
  );

  async function pickBest() {
    if (text === "") return;
    // The list may still be the one for fewer letters.
    const isCurrent = suggestions.data && !suggestions.isPlaceholderData;
    const { data } = isCurrent ? suggestions : await suggestions.refetch({ cancelRefetch: false });
    const [best, next] = knownFirst(text, known, data);
    const isUnfinishedCode = best?.zone && next?.zone;
    if (best && !isUnfinishedCode && navigation.isFocused()) handlers.onPick(best);
  }

  return (
    <Page
      title={
        <SearchField
          autoFocus
          label={label}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => void pickBest()}
        />
      }
    >
      {text === "" ? (
        <>
          {children}
          <RecentPlaces {...handlers} />
        </>
      ) : (
        <>
          {places.length > 0 && (
            <RowGroup>
              {places.map((place) => (
                <PlaceRow key={placeKey(place)} place={place} {...handlers} />
              ))}
            </RowGroup>
          )}
          <QueryView query={suggestions}>
            {() =>
              places.length === 0 && (
                <EmptyState icon="search" title={t("nothing.title")} hint={t("nothing.hint")} />
              )
            }
          </QueryView>
        </>
      )}
    </Page>
  );
}
