import { createContext, use } from "react";
import { palettes, type Palette, type Scheme } from "@/constants/palette";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => use(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];

/** Turns a style factory into a hook. The factory runs once for each scheme, not once for each use. */
export function themed<Styles>(factory: (palette: Palette) => Styles): () => Styles {
  const styles = { dark: factory(palettes.dark), light: factory(palettes.light) };
  return function useStyles() {
    return styles[useScheme()];
  };
}
