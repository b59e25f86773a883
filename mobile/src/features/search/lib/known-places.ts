import type { Place } from "@orloj/common";
import { createStoredState } from "@/lib/stored-state";
import { distinctPlaces } from "./place-lists";

export const SAVED_NAMES = ["home", "work"] as const;
export type SavedName = (typeof SAVED_NAMES)[number];

const MOST_RECENTS = 10;

export const useKnownPlaces = createStoredState<
  Record<SavedName, Place | null> & { recents: Place[] }
>("places", { home: null, work: null, recents: [] }, { personal: true });

export function rememberPlace(place: Place): void {
  useKnownPlaces.setState(({ recents }) => ({
    recents: distinctPlaces([place, ...recents]).slice(0, MOST_RECENTS),
  }));
}

export function forgetRecents(): void {
  useKnownPlaces.setState({ recents: [] });
}

export function savePlace(savedAs: SavedName, place: Place | null): void {
  useKnownPlaces.setState({ [savedAs]: place });
}
