import { createStoredState } from "@/lib/stored-state";

export interface FavouriteStop {
  id: string;
  name: string;
}

export const useFavourites = createStoredState<{ stops: FavouriteStop[] }>(
  "favourite-stops",
  { stops: [] },
  { personal: true },
);

export function toggleFavourite({ id, name }: FavouriteStop): void {
  useFavourites.setState(({ stops }) => {
    const others = stops.filter((stop) => stop.id !== id);
    return { stops: others.length < stops.length ? others : [...stops, { id, name }] };
  });
}
