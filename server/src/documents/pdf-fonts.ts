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
function openInter(weight: string): Font {
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  const font = create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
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

export const REGULAR = openInter("400Regular");
export const SEMIBOLD = openInter("600SemiBold");
