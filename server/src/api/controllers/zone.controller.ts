import type { NearbyZone, Zone, ZoneFeature } from "@orloj/common";
import type { ZoneService } from "../../services/zone.service";
import { JsonText, type Handler } from "../route";

export class ZoneController {
  readonly #zones;

  constructor({ zoneService }: { zoneService: ZoneService }) {
    this.#zones = zoneService;
  }

  inArea: Handler<"GET /zones"> = ({ query }) => {
    const features = this.#zones.inArea(query).map(featureJson);
    return new JsonText(`{"type":"FeatureCollection","features":[${features.join()}]}`);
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

/** An answer holds hundreds of zones, and a zone never changes: an import makes new ones. */
function writtenOnce(view: (zone: Zone) => object): (zone: Zone) => string {
  const written = new WeakMap<Zone, string>();
  return (zone) => {
    let json = written.get(zone);
    if (json === undefined) {
      json = JSON.stringify(view(zone));
      written.set(zone, json);
    }
    return json;
  };
}

const featureJson = writtenOnce(({ code, type, name, tariff, polygon }): ZoneFeature => ({
  type: "Feature",
  properties: { code, type, name, priced: tariff !== null },
  geometry: polygon,
}));

const rowJson = writtenOnce((zone): Omit<NearbyZone, "distanceM"> => {
  const { code, type, name, lat, lon, tariff, maxStayMin, spaces } = zone;
  const pricePerHourMinor = zone.tariffPerHourMinor;
  return { code, type, name, lat, lon, spaces, pricePerHourMinor, tariff, maxStayMin };
});
