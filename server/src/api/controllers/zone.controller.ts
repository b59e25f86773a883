import type { NearbyZone, Zone, ZoneFeature } from "@orloj/common";
import { ByteWriter, jsonListWriter, opened } from "../../json/byte-writer";
import { onceEach } from "../../search/once-each";
import type { ZoneService } from "../../services/zone.service";
import { JsonText, type Handler } from "../route";

export class ZoneController {
  readonly #zones;

  constructor({ zoneService }: { zoneService: ZoneService }) {
    this.#zones = zoneService;
  }

  zoneSources = (): object[] => [this.#zones.all()];

  inArea: Handler<"GET /zones"> = ({ query }) => {
    const json = new ByteWriter();
    json.ascii('{"type":"FeatureCollection","features":');
    writeFeatures(this.#zones.inArea(query), json);
    json.ascii("}");
    return new JsonText(json.written);
  };

  get: Handler<"GET /zones/:code"> = ({ params }) => this.#zones.get(params.code);

  quote: Handler<"GET /zones/:code/quote"> = ({ params, query }) =>
    this.#zones.quote({ ...params, ...query });

  nearby: Handler<"GET /parking/nearby"> = ({ query }) => {
    const rows = this.#zones.nearby(query);
    const json = new ByteWriter();
    json.list(rows, ({ zone, distanceM }) => {
      json.bytes(rowUpToDistance(zone));
      json.ascii(`${distanceM}}`);
    });
    return new JsonText(json.written);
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
const rowUpToDistance = onceEach((zone: Zone) => {
  const { polygon, currency, hours, operatorId, tariffPerHourMinor, ...summary } = zone;
  const row: Omit<NearbyZone, "distanceM"> = { ...summary, pricePerHourMinor: tariffPerHourMinor };
  return opened(row, '"distanceM":');
});
