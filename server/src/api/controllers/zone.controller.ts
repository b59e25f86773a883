import type { NearbyZone, Zone, ZoneFeature } from "@orloj/common";
import { onceEach } from "../../search/once-each";
import type { ZoneService } from "../../services/zone.service";
import { jsonListWriter } from "../json-list";
import { JsonText, type Handler } from "../route";

export class ZoneController {
  readonly #zones;

  constructor({ zoneService }: { zoneService: ZoneService }) {
    this.#zones = zoneService;
  }

  inArea: Handler<"GET /zones"> = ({ query }) => {
    const features = writeFeatures(this.#zones.inArea(query));
    const opening = Buffer.from('{"type":"FeatureCollection","features":');
    return new JsonText(Buffer.concat([opening, features, Buffer.from("}")]));
  };

  get: Handler<"GET /zones/:code"> = ({ params }) => this.#zones.get(params.code);

  quote: Handler<"GET /zones/:code/quote"> = ({ params, query }) =>
    this.#zones.quote({ ...params, ...query });

  nearby: Handler<"GET /parking/nearby"> = ({ query }) => {
    const rows = this.#zones
      .nearby(query)
      .map(({ zone, distanceM }) => `${rowJson(zone).slice(0, -1)},"distanceM":${distanceM}}`);
    return new JsonText(`[${rows.join()}]`);
  };
}

const writeFeatures = jsonListWriter(
  ({ code, type, name, tariff, polygon }: Zone): ZoneFeature => ({
    type: "Feature",
    properties: { code, type, name, priced: tariff !== null },
    geometry: polygon,
  }),
);

// An answer holds hundreds of zones, so all but a zone's distance is written out only once.
const rowJson = onceEach((zone: Zone) => {
  const { polygon, currency, hours, operatorId, tariffPerHourMinor, ...summary } = zone;
  const row: Omit<NearbyZone, "distanceM"> = { ...summary, pricePerHourMinor: tariffPerHourMinor };
  return JSON.stringify(row);
});
