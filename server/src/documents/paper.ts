import { once } from "node:events";
import type { Locale } from "@orloj/common";
import PDFDocument from "pdfkit";
import { REGULAR, SEMIBOLD } from "./pdf-fonts";
import type { Phrase } from "./printed";
import type { Party } from "./tax-document";

const INK = "#101318";
const MUTED = "#5b6472";
const ACCENT = "#5e6ad2";
const RULE = "#d5dce6";
const PANEL = "#f4f6fa";

const STYLES = {
  title: { font: SEMIBOLD, size: 22, colour: INK },
  figure: { font: SEMIBOLD, size: 17, colour: INK },
  strong: { font: SEMIBOLD, size: 10.5, colour: INK },
  subtitle: { font: REGULAR, size: 11, colour: MUTED },
  body: { font: REGULAR, size: 10, colour: INK },
  label: { font: REGULAR, size: 8.5, colour: MUTED },
};

export type Line = readonly [style: keyof typeof STYLES, text: string];

export interface Cell {
  lines: Line[];
  /** In points. Cells without one share what is left. */
  width?: number;
  align?: "right";
}

export function partyLines({ name, address, ico, dic }: Party): Line[] {
  const details = [address, ico && `IČO ${ico}`, dic && `DIČ ${dic}`];
  return [["strong", name], ...details.flatMap((text): Line[] => (text ? [["body", text]] : []))];
}

const MARGIN = 56;
const WIDTH = 595.28 - 2 * MARGIN;
const FOOT = 841.89 - MARGIN;
const BOTTOM = FOOT - 24;
const GUTTER = 12;
const LEADING = 2.5;
const PANEL_PADDING = 14;

interface Heading {
  /** Names the file in a viewer, and each page at its foot. */
  name: string;
  locale: Locale;
  author: string;
  date: Date;
}

/** Orloj's A4 stationery, filled from the top with rows of cells. A row is never split. */
export class Paper {
  readonly #pdf;
  readonly #heading;
  #y = MARGIN;

  constructor(heading: Heading) {
    this.#heading = heading;
    this.#pdf = new PDFDocument({
      size: "A4",
      margin: 0,
      // Spares loading Helvetica, which lacks Czech letters.
      font: "",
      lang: "cs",
      bufferPages: true,
      info: {
        Title: heading.name,
        Author: heading.author,
        Creator: "Orloj",
        CreationDate: heading.date,
      },
    });
  }

  /** The phrase on one line: "Zóna / Zone". */
  inline([czech, english]: Phrase): string {
    return this.#heading.locale === "en" ? `${czech} / ${english}` : czech;
  }

  /** The phrase with its English in small print underneath. */
  stacked(style: Line[0], [czech, english]: Phrase): Line[] {
    const gloss: Line = [style === "title" ? "subtitle" : "label", english];
    return this.#heading.locale === "en" ? [[style, czech], gloss] : [[style, czech]];
  }

  labelled(label: Phrase, ...lines: Line[]): Cell {
    return { lines: [["label", this.inline(label)], ...lines] };
  }

  letterhead(title: Phrase, corner: Cell): this {
    this.#drawMark(MARGIN + 14, MARGIN + 14);
    this.#write([["title", "Orloj"]], MARGIN + 37, MARGIN + 1, { width: WIDTH });
    return this.row([{ ...corner, align: "right" }])
      .gap(32)
      .row([{ lines: this.stacked("title", title) }]);
  }

  gap(points: number): this {
    this.#y += points;
    return this;
  }

  rule(): this {
    const y = this.#y + 5;
    this.#pdf.moveTo(MARGIN, y).lineTo(MARGIN + WIDTH, y);
    this.#pdf.lineWidth(0.6).stroke(RULE);
    return this.gap(12);
  }

  row(cells: Cell[]): this {
    return this.#place(cells, 0);
  }

  /** A row on a tinted ground. */
  panel(cells: Cell[]): this {
    return this.#place(cells, PANEL_PADDING);
  }

  async finish(): Promise<Buffer> {
    const { count } = this.#pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.#pdf.switchToPage(page);
      const pageNumber: Line = ["label", `${page + 1} / ${count}`];
      this.#write([["label", this.#heading.name]], MARGIN, FOOT, { width: WIDTH });
      this.#write([pageNumber], MARGIN, FOOT, { width: WIDTH, align: "right" });
    }
    const chunks: Uint8Array[] = [];
    this.#pdf.on("data", (chunk: Uint8Array) => chunks.push(chunk));
    const ended = once(this.#pdf, "end");
    this.#pdf.end();
    await ended;
    return Buffer.concat(chunks);
  }

  #place(cells: Cell[], padding: number): this {
    const taken = cells.reduce((sum, { width = 0 }) => sum + width + GUTTER, -GUTTER);
    const share = (WIDTH - 2 * padding - taken) / cells.filter(({ width }) => !width).length;
    const sized = cells.map((cell) => ({ ...cell, width: cell.width ?? share }));
    const tallest = Math.max(...sized.map(({ lines, width }) => this.#heightOf(lines, width)));
    const height = tallest + 2 * padding - (padding && LEADING);

    if (this.#y + height > BOTTOM) {
      this.#pdf.addPage();
      this.#y = MARGIN;
    }
    if (padding) this.#pdf.roundedRect(MARGIN, this.#y, WIDTH, height, 8).fill(PANEL);
    let x = MARGIN + padding;
    for (const cell of sized) {
      this.#write(cell.lines, x, this.#y + padding, cell);
      x += cell.width + GUTTER;
    }
    return this.gap(height);
  }

  #heightOf(lines: Line[], width: number): number {
    return lines.reduce(
      (sum, [style, text]) =>
        sum + this.#in(style).heightOfString(text, { width, lineGap: LEADING }),
      0,
    );
  }

  #write(lines: Line[], x: number, y: number, { width, align }: Omit<Cell, "lines">): void {
    this.#pdf.y = y;
    for (const [style, text] of lines) {
      this.#in(style)
        .fillColor(STYLES[style].colour)
        .text(text, x, this.#pdf.y, { width, align, lineGap: LEADING });
    }
  }

  #in(style: Line[0]): PDFKit.PDFDocument {
    return this.#pdf.font(STYLES[style].font, STYLES[style].size);
  }

  /** The dial, with two thirds of its ring paid. */
  #drawMark(x: number, y: number): void {
    const pdf = this.#pdf.save().translate(x, y).scale(0.28).lineCap("round").lineWidth(12);
    pdf.circle(0, 0, 44).stroke(RULE);
    pdf.path("M 0 -44 A 44 44 0 1 1 -38.1 22").stroke(ACCENT);
    pdf.lineWidth(7).moveTo(0, 0).lineTo(-19, 11).stroke(INK);
    pdf.circle(0, 0, 8).fill(INK).restore();
  }
}
