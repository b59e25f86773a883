import type { Sql } from "../db/database";
import { OperatorError } from "../error/operator.error";
import { readCarParks } from "../feeds/city/car-parks";
import { readText } from "../feeds/city/city-file";
import { readStreetZones } from "../feeds/city/street-zones";
import type { ZoneRecord } from "../feeds/city/zone-record";
import type { ZoneRepository } from "../repositories/zone.repository";
import type { Dataset, Report } from "./dataset.service";
import type { ZoneService } from "./zone.service";

interface Dependencies {
  zoneRepository: ZoneRepository;
  zoneService: ZoneService;
}

interface Replacement {
  dataset: string;
  zones: ZoneRecord[];
  report: Report;
}

export class ZoneImportService {
  readonly #stored;
  readonly #zones;

  constructor({ zoneRepository, zoneService }: Dependencies) {
    this.#stored = zoneRepository;
    this.#zones = zoneService;
  }

  readonly streetZones: Dataset = {
    kind: "zones",
    maxBytes: 100e6,
    store: async (tx, { path, report }) => {
      const { zones, coachBays } = readStreetZones(await readText(path));
      await this.#replace(tx, { dataset: this.streetZones.kind, zones, report });
      if (coachBays > 0) report(`Coach bays left out: ${coachBays}`);
    },
    load: () => this.#zones.load(this.streetZones.kind),
  };

  readonly carParks: Dataset = {
    kind: "car-parks",
    maxBytes: 10e6,
    store: async (tx, { path, report }) => {
      const zones = readCarParks(await readText(path));
      await this.#replace(tx, { dataset: this.carParks.kind, zones, report });
    },
    load: () => this.#zones.load(this.carParks.kind),
  };

  async #replace(tx: Sql, { dataset, zones, report }: Replacement): Promise<void> {
    const storedCodes = await this.#stored.replace(tx, { dataset, zones });
    const clash = zones.find(({ code }) => !storedCodes.has(code));
    if (clash) throw new OperatorError(`${clash.code} can't be both a street zone and a car park`);

    const unpriced = zones.filter(({ tariff }) => !tariff).map(({ code }) => code);
    const payable = zones.length - unpriced.length;
    report(`Imported ${dataset}: ${payable} payable, ${unpriced.length} unpriced`);
    if (unpriced.length > 0) report(`Unpriced, so shown but not sold: ${unpriced.join(", ")}`);
  }
}
