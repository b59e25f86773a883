import { Appearance } from "react-native";
import { create } from "zustand";
import { palettes, type Palette, type Scheme } from "@/constants/palette";
import { useAppearance } from "@/lib/appearance";

function currentScheme(): Scheme {
  const { theme } = useAppearance.getState();
  if (theme !== "system") return theme;
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

/** Every text and icon asks for this, so they share one listener to the system. */
export const useScheme = create<Scheme>((set) => {
  const update = () => set(currentScheme());
  Appearance.addChangeListener(update);
  useAppearance.subscribe(update);
  return currentScheme();
});

export const usePalette = (): Palette => palettes[useScheme()];

/** Turns a style factory into a hook. The factory runs once for each scheme, not once for each use. */
export function themed<Styles>(factory: (palette: Palette) => Styles): () => Styles {
  const styles = { dark: factory(palettes.dark), light: factory(palettes.light) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
