import { useColorScheme } from "react-native";
import { palettes, type Palette, type Scheme } from "@/constants/palette";
import { useAppearance } from "@/lib/appearance";

export function useScheme(): Scheme {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = useAppearance((appearance) => appearance.theme);
  return chosen === "system" ? system : chosen;
}

export const usePalette = (): Palette => palettes[useScheme()];

/** Turns a style factory into a hook. The factory runs once for each scheme, not once for each use. */
export function themed<Styles>(factory: (palette: Palette) => Styles): () => Styles {
  const styles = { dark: factory(palettes.dark), light: factory(palettes.light) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
