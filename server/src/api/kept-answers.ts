import type { Request } from "express";
import QuickLRU from "quick-lru";
import { compressFor } from "./compress";
import { JsonText } from "./route";

// Twice as many may linger, so a route holds some 30 MB at the very most.
const ANSWERS_KEPT = 500;
const LONGEST_KEPT = 32 * 1024;

const newShelf = () => new QuickLRU<string, JsonText>({ maxSize: ANSWERS_KEPT });

/** A route's latest answers, as they were sent, until anything that they are made from changes. */
export class KeptAnswers {
  readonly #madeFrom;
  // Held weakly, or a route that nobody calls would keep a replaced timetable in memory.
  #sources: WeakRef<object>[] = [];
  #shelf = newShelf();

  constructor(madeFrom: () => object[]) {
    this.#madeFrom = madeFrom;
  }

  async answer(request: Request, make: () => unknown): Promise<JsonText> {
    const shelf = this.#currentShelf();
    const key = `${request.url} ${request.get("Accept-Encoding") ?? ""}`;
    const kept = shelf.get(key);
    if (kept) return kept;

    const { content, encoding } = await compressFor(request, JsonText.of(await make()));
    // A copy, as what zlib returns holds on to a far larger buffer.
    const answer = new JsonText(Buffer.from(content), encoding);
    if (key.length + content.length <= LONGEST_KEPT) shelf.set(key, answer);
    return answer;
  }

  #currentShelf() {
    const sources = this.#madeFrom();
    const areSame =
      sources.length === this.#sources.length &&
      sources.every((source, index) => this.#sources[index]?.deref() === source);
    if (!areSame) {
      this.#sources = sources.map((source) => new WeakRef(source));
      this.#shelf = newShelf();
    }
    return this.#shelf;
  }
}
