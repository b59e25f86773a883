import { MINUTE_MS, type Charger } from "@orloj/common";
import { OperatorError } from "../../error/operator.error";
import { linkedSource } from "../linked-source";
import {
  isOver,
  MOBILITY_LIMITS,
  type MobilityFeed,
  type MobilityFeedOptions,
  type Pause,
} from "../mobility-feed";
import { readLocations } from "./locations";

const PAUSE_MS = 3 * MINUTE_MS;
const MAX_PAGES = 1000;
const NEXT_LINK = /<([^<>]+)>[^<]*;\s*rel="?next\b/i;

/** One operator's OCPI Locations, from a file or from an endpoint that answers in pages. */
export class OcpiFeed implements MobilityFeed<Charger> {
  readonly source;
  places: Charger[] = [];
  readonly #idPrefix;
  readonly #gateway;
  readonly #clock;
  #pause?: Pause;

  constructor({ source, idPrefix, feedGateway, clock }: MobilityFeedOptions) {
    this.source = source;
    this.#idPrefix = idPrefix;
    this.#gateway = feedGateway;
    this.#clock = clock;
  }

  isDue(): boolean {
    return isOver(this.#pause, this.#clock);
  }

  async refresh(stopping?: AbortSignal): Promise<void> {
    const now = this.#clock.now();
    // A list that changes while it is read can repeat a location on the next page.
    const chargers = new Map<string, Charger>();
    for await (const page of this.#pages()) {
      if (stopping?.aborted) return;
      for (const charger of await readLocations(page, now))
        chargers.set(charger.id, { ...charger, id: `${this.#idPrefix}:${charger.id}` });
    }

    this.places = [...chargers.values()];
    this.#pause = { sinceMs: now.getTime(), lengthMs: PAUSE_MS };
  }

  async *#pages(): AsyncGenerator<Uint8Array> {
    const visited = new Set<string>();
    let page = this.source;
    while (!visited.has(page.url)) {
      if (visited.add(page.url).size > MAX_PAGES)
        throw new OperatorError(`The list of locations is over the limit of ${MAX_PAGES} pages`);
      const { bytes, headers } = await this.#gateway.read(page, MOBILITY_LIMITS);
      yield bytes;
      const next = NEXT_LINK.exec(headers.get("Link") ?? "")?.[1];
      if (!next) return;
      page = linkedSource(page, next);
    }
  }
}
