import { mapColours, type MapColours } from "@/constants/map-colours";
import { palettes, type Palette } from "@/constants/palette";
import { themed } from "@/hooks/use-theme";
import type { MapLayer } from "@/lib/map/layers";

/** Turns a factory of layers into a hook, whose result changes only with the colour scheme. */
export const themedLayers = (factory: (colours: MapColours, palette: Palette) => MapLayer[]) =>
  themed((palette) => factory(mapColours[palette === palettes.dark ? "dark" : "light"], palette));
