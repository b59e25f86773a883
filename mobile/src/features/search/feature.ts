import type { Feature } from "@/lib/navigation";
import type { SavedName } from "./lib/known-places";
import type { Trip } from "./lib/trip";
import { OriginPage } from "./pages/origin-page";
import { ResultsPage } from "./pages/results-page";
import { SavedPlacePage } from "./pages/saved-place-page";
import { SearchPage } from "./pages/search-page";

declare module "@/lib/navigation" {
  interface Pages {
    Search: undefined;
    SearchResults: Trip;
    SearchOrigin: Pick<Trip, "destination">;
    SavedPlace: { savedAs: SavedName };
  }
}

export const searchFeature: Feature = {
  pages: {
    Search: SearchPage,
    SearchResults: ResultsPage,
    SearchOrigin: OriginPage,
    SavedPlace: SavedPlacePage,
  },
};
