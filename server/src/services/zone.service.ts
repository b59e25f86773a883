import {
  addMinutes,
  freeUntil,
  headlineRate,
  isCarPark,
  isFreeNow,
  NEARBY_RADIUS_M,
  paidPeriods,
  price,
  type ByZoneCode,
  type Clock,
  type NearbyQuery,
  type PricedZone,
  type Quote,
  type QuoteQuery,
  type Zone,
  type ZonesQuery,
} from "@orloj/common";
import type { Database } from "../db/database";
import { InvalidInput, Missing, RuleViolation } from "../error/app.error";
import type { ZoneRecord } from "../feeds/city/zone-record";
import type { ZoneRepository } from "../repositories/zone.repository";
import { ZoneIndex, type ZoneAtDistance } from "../search/zone-index";

interface Dependencies {
  db: Database;
  clock: Clock;
  zoneRepository: ZoneRepository;
}

/** Street zones and car parks, answered from memory. */
export class ZoneService {
  readonly #db;
  readonly #clock;
  readonly #zones;
  readonly #byDataset = new Map<string, Zone[]>();
  #index = new ZoneIndex([]);

  constructor({ db, clock, zoneRepository }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#zones = zoneRepository;
  }

  async load(dataset: string): Promise<void> {
    this.#byDataset.set(dataset, completed(await this.#zones.inDataset(this.#db, dataset)));
    this.#index = new ZoneIndex([...this.#byDataset.values()].flat());
  }

  /** The same array until the next import. */
  all(): readonly Zone[] {
    return this.#index.zones;
  }

  carParks(): readonly Zone[] {
    return this.#index.carParks;
  }

  /** Takes a code as people type it, so use the zone's own `code` afterwards. */
  find(code: string): Zone | undefined {
    return this.#index.byCode(code);
  }

  get(code: string): Zone {
    const zone = this.find(code);
    if (!zone) throw new Missing("ZONE_NOT_FOUND");
    return zone;
  }

  getPriced(code: string): PricedZone {
    const zone = this.get(code);
    if (!zone.tariff) throw new RuleViolation("ZONE_UNPRICED");
    return { ...zone, tariff: zone.tariff };
  }

  inArea({ bbox, only }: ZonesQuery): readonly Zone[] {
    if (!bbox) return only ? this.carParks() : this.all();
    const zones = this.#index.inArea(bbox);
    return only ? zones.filter(({ type }) => isCarPark(type)) : zones;
  }

  nearby({ lat, lon, radiusM = NEARBY_RADIUS_M, limit }: NearbyQuery): ZoneAtDistance[] {
    return this.#index.around({ lat, lon }, radiusM).slice(0, limit);
  }

  quote({ code, minutes, startAt }: ByZoneCode & QuoteQuery): Quote {
    const { tariff, maxStayMin } = this.getPriced(code);
    if (minutes > maxStayMin) {
      throw new InvalidInput("OVER_MAX_STAY", { field: "minutes", details: { maxStayMin } });
    }
    const start = startAt ?? this.#clock.now();
    const end = addMinutes(start, minutes);
    return {
      amountMinor: price(tariff, start, end),
      endAt: end.toISOString(),
      freeNow: isFreeNow(tariff, start),
      freeUntil: freeUntil(tariff, start)?.toISOString() ?? null,
    };
  }
}

type Pricing = Pick<Zone, "tariff" | "tariffPerHourMinor" | "hours">;

/** Thousands of zones share a few dozen tariffs, so each is worked out and held once. */
function completed(records: ZoneRecord[]): Zone[] {
  const pricings = new Map<string, Pricing>();
  return records.map((record) => {
    const { tariff } = record;
    const key = JSON.stringify(tariff);
    const pricing = pricings.get(key) ?? {
      tariff,
      tariffPerHourMinor: tariff && headlineRate(tariff),
      hours: tariff ? paidPeriods(tariff) : [],
    };
    pricings.set(key, pricing);
    return { ...record, ...pricing, currency: "CZK" };
  });
}
