import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font, type GlyphRun } from "fontkit";

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- where pdfkit's types live
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit takes a font that fontkit has opened, which its published types don't say yet. */
      font(src: Font, size?: number): this;
    }
  }
}

const MAX_REMEMBERED_WORDS = 5000;
// Inter's contextual alternates would redraw the "1x2" or "->" in someone's name as × or an arrow.
const FEATURES = { calt: false };

/**
 * Parsing a font and shaping words are nearly all that a page costs, and pdfkit does both afresh
 * for each document. This font is parsed once, and remembers the words that it has shaped.
 */
function openFont(path: string): Font {
  const font = create(readFileSync(path)) as Font;
  const shape = font.layout.bind(font);
  const shaped = new Map<string, GlyphRun>();

  font.layout = (word: string) => {
    if (shaped.size >= MAX_REMEMBERED_WORDS) shaped.clear();
    const run = shaped.get(word) ?? shape(word, { ...FEATURES });
    shaped.set(word, run);
    // pdfkit scales the positions in place, so each document gets its own.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.create(run, { positions: { value: positions } }) as GlyphRun;
  };
  return font;
}

const require = createRequire(import.meta.url);

export const REGULAR = openFont(
  require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
);
export const SEMIBOLD = openFont(
  require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
);
