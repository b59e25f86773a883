import { DAY_MS, SECOND_MS, type SharedVehicle } from "@orloj/common";
import { OperatorError } from "../../error/operator.error";
import { linkedSource } from "../linked-source";
import {
  isOver,
  MOBILITY_LIMITS,
  type MobilityFeed,
  type MobilityFeedOptions,
  type Pause,
} from "../mobility-feed";
import { readGbfsFile, type GbfsFileName, type GbfsFiles } from "./gbfs-files";
import { sharedVehiclesOf } from "./shared-vehicles";

const LINKED_FILES = [
  "system_information",
  "vehicle_types",
  "station_information",
  "station_status",
  "vehicle_status",
] as const;

// A ttl of 0 means "always fresh", which is no invitation to ask every second.
const SHORTEST_TTL_MS = 15 * SECOND_MS;
const LONGEST_TTL_MS = DAY_MS;

/** One GBFS system, found through its `gbfs.json`. Each file is read again when its ttl is up. */
export class GbfsFeed implements MobilityFeed<SharedVehicle> {
  readonly source;
  places: SharedVehicle[] = [];
  readonly #idPrefix;
  readonly #gateway;
  readonly #clock;
  readonly #files: GbfsFiles = {};
  readonly #pauses = new Map<GbfsFileName, Pause>();

  constructor({ source, idPrefix, feedGateway, clock }: MobilityFeedOptions) {
    this.source = source;
    this.#idPrefix = idPrefix;
    this.#gateway = feedGateway;
    this.#clock = clock;
  }

  isDue(): boolean {
    return this.#hasExpired("gbfs") || this.#links().some(({ name }) => this.#hasExpired(name));
  }

  async refresh(): Promise<void> {
    const failures: unknown[] = [];
    const note = (failure: unknown) => failures.push(failure);

    await this.#renew("gbfs", this.source.url).catch(note);
    const links = this.#links();
    await Promise.all(links.map(({ name, url }) => this.#renew(name, url).catch(note)));

    const listed: GbfsFiles = Object.fromEntries(
      links.map(({ name }) => [name, this.#files[name]]),
    );
    // Without the types that it lists, a system's scooters would pass for bicycles.
    const lacksTypes = "vehicle_types" in listed && !listed.vehicle_types;
    if (!lacksTypes) this.places = sharedVehiclesOf(listed, this.#idPrefix);

    if (failures.length > 0) throw failures[0];
    if (!listed.system_information) throw new OperatorError("gbfs lists no system_information");
  }

  #links() {
    return LINKED_FILES.flatMap((name) => {
      const link = this.#files.gbfs?.content.find((listed) => listed.name === name);
      return link ? { name, url: link.url } : [];
    });
  }

  #hasExpired(name: GbfsFileName): boolean {
    return isOver(this.#pauses.get(name), this.#clock);
  }

  async #renew(name: GbfsFileName, url: string): Promise<void> {
    if (!this.#hasExpired(name)) return;
    const now = this.#clock.now();
    const { bytes } = await this.#gateway.read(linkedSource(this.source, url), MOBILITY_LIMITS);
    const file = await readGbfsFile(name, bytes, now);
    Object.assign(this.#files, { [name]: file });
    this.#pauses.set(name, {
      sinceMs: now.getTime(),
      lengthMs: Math.min(Math.max(file.ttlSec * SECOND_MS, SHORTEST_TTL_MS), LONGEST_TTL_MS),
    });
  }
}
