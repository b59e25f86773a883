import {
  MAX_PACK_DOCUMENTS,
  packTotals,
  type CardMonth,
  type PackChoice,
  type PackFormat,
  type PackQuery,
} from "@orloj/common";
import type { Database } from "../db/database";
import type { DocumentPress } from "../documents/document-press";
import type { NamedFile } from "../documents/tax-document";
import { Missing, Unprocessable } from "../error/app.error";
import type { PackRepository } from "../repositories/pack.repository";
import type { AttemptLimit, AttemptService } from "./attempt.service";
import type { InvoicePdfService } from "./invoice-pdf.service";
import { KeyedQueue } from "./keyed-queue";

interface Dependencies {
  db: Database;
  packRepository: PackRepository;
  invoicePdfService: InvoicePdfService;
  documentPress: DocumentPress;
  attemptService: AttemptService;
}

export interface OwnedChoice extends PackChoice {
  userId: string;
}

const DOWNLOADS: AttemptLimit = { name: "download-pack", attempts: 60, windowSec: 60 };
const LARGE_PACK_DOCUMENTS = 500;

/** The accountant's pack: a month's documents with a table of them. */
export class PackService {
  readonly #db;
  readonly #packs;
  readonly #pdfs;
  readonly #press;
  readonly #attempts;
  readonly #queue = new KeyedQueue();

  constructor(dependencies: Dependencies) {
    this.#db = dependencies.db;
    this.#packs = dependencies.packRepository;
    this.#pdfs = dependencies.invoicePdfService;
    this.#press = dependencies.documentPress;
    this.#attempts = dependencies.attemptService;
  }

  months({ userId }: { userId: string }): Promise<CardMonth[]> {
    return this.#packs.cardMonths(this.#db, userId);
  }

  /** The chosen cards that have documents in the month. */
  async cards({ userId, month, cardId }: OwnedChoice): Promise<CardMonth[]> {
    if (cardId && !(await this.#packs.hasHadCard(this.#db, { userId, cardId }))) {
      throw new Missing();
    }
    const cards = await this.#packs.cardsInMonth(this.#db, { userId, month });
    return cards.filter((card) => !cardId || card.cardId === cardId);
  }

  async download({ format = "zip", ...choice }: PackQuery & OwnedChoice): Promise<NamedFile> {
    const cards = await this.cards(choice);
    if (packTotals(cards).documents > MAX_PACK_DOCUMENTS) throw new Unprocessable("PACK_TOO_LARGE");
    await this.#attempts.spend(DOWNLOADS, choice.userId);
    return this.build({ ...choice, cards, format });
  }

  async build(pack: OwnedChoice & { cards: CardMonth[]; format: PackFormat }): Promise<NamedFile> {
    const { userId, month, cards, format } = pack;
    const cardIds = cards.map(({ cardId }) => cardId);
    const entries = await this.#packs.entries(this.#db, { userId, month, cardIds });
    const onlyCard = cards.length === 1 ? cards.map(({ last4 }) => last4) : [];
    const name = ["orloj", month, ...onlyCard].join("-");
    const csvName = `${name}.csv`;

    if (format === "csv") {
      const content = await this.#press.make("packCsv", entries);
      return { filename: csvName, contentType: "text/csv; charset=utf-8", content };
    }
    const zip = async () =>
      this.#press.make("packZip", { csvName, entries: await this.#pdfs.withPdfs(entries) });
    // A ZIP is built in memory, at several times its size, so large ones go one by one.
    const isLarge = entries.length > LARGE_PACK_DOCUMENTS;
    const content = await (isLarge ? this.#queue.run("large packs", zip) : zip());
    return { filename: `${name}.zip`, contentType: "application/zip", content };
  }
}
