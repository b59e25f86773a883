import { CITY_CENTRE, distanceM, type Place, type PlaceQuery } from "@orloj/common";
import type { Database, Sql } from "../db/database";
import { Missing } from "../error/app.error";
import { readText } from "../feeds/city/city-file";
import { readPlaces } from "../feeds/city/places";
import type { PlaceRepository } from "../repositories/place.repository";
import { addressSource } from "../search/address-source";
import { districtFinder } from "../search/districts";
import { onceEach } from "../search/once-each";
import type { PlaceSource } from "../search/place-source";
import { listedSource, stopSource, zoneSource } from "../search/sources";
import { suggest } from "../search/suggest";
import type { Dataset, Report } from "./dataset.service";
import type { TimetableService } from "./timetable.service";
import type { ZoneService } from "./zone.service";

interface Dependencies {
  db: Database;
  placeRepository: PlaceRepository;
  timetableService: TimetableService;
  zoneService: ZoneService;
}

const USUAL_LIMIT = 10;
/** Someone further off than this is planning a visit, and doesn't mean the village nearest them. */
const LOCAL_RADIUS_M = 60_000;

export class PlaceService implements Dataset {
  readonly kind = "places";
  readonly maxBytes = 60e6;

  readonly #db;
  readonly #places;
  readonly #timetables;
  readonly #zones;
  readonly #stopSource = onceEach(stopSource);
  readonly #zoneSource = onceEach(zoneSource);
  #listedSources: PlaceSource[] = [];
  #districtAt = districtFinder([]);

  constructor({ db, placeRepository, timetableService, zoneService }: Dependencies) {
    this.#db = db;
    this.#places = placeRepository;
    this.#timetables = timetableService;
    this.#zones = zoneService;
  }

  async store(tx: Sql, { path, report }: { path: string; report: Report }): Promise<void> {
    const { addressCount, ...list } = readPlaces(await readText(path));
    await this.#places.replace(tx, list);
    report(`Imported places: ${list.places.length} named, ${addressCount} addresses`);
  }

  async load(): Promise<void> {
    const list = await this.#places.all(this.#db);
    this.#listedSources = [listedSource(list), addressSource(list.streets)];
    this.#districtAt = districtFinder(list.places);
    // Indexes the stops now, so that the first search doesn't wait for it.
    this.sources();
  }

  suggest({ q, limit = USUAL_LIMIT, ...position }: PlaceQuery): Place[] {
    const asker = { ...CITY_CENTRE, ...position };
    const near = distanceM(asker, CITY_CENTRE) < LOCAL_RADIUS_M ? asker : CITY_CENTRE;
    return suggest(this.sources(), { typed: q, near, limit }).map((place) => ({
      ...place,
      district: place.district ?? this.#districtAt(place),
    }));
  }

  /** The place that a text most likely means. */
  locate(text: string): Place {
    const [best] = this.suggest({ q: text });
    if (!best) throw new Missing("PLACE_NOT_FOUND");
    return best;
  }

  /** A search finds the same until one of these is replaced. */
  sources(): PlaceSource[] {
    return [
      this.#stopSource(this.#timetables.current),
      this.#zoneSource(this.#zones.all()),
      ...this.#listedSources,
    ];
  }
}
