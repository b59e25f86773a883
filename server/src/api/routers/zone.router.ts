import { byZoneCode, nearbyQuery, quoteQuery, zonesQuery } from "../../validators/zone.validator";
import type { ZoneController } from "../controllers/zone.controller";
import { route, type Route } from "../route";

export const zoneRouter = ({ zoneController }: { zoneController: ZoneController }): Route[] => [
  route("GET /zones", {
    summary: "List the street zones and car parks in an area, as GeoJSON",
    query: zonesQuery,
    cacheSec: 300,
    madeFrom: zoneController.zoneSources,
    handle: zoneController.inArea,
  }),
  route("GET /zones/:code", {
    summary: "Read a zone with its present tariff",
    params: byZoneCode,
    handle: zoneController.get,
  }),
  route("GET /zones/:code/quote", {
    summary: "Price a stay",
    params: byZoneCode,
    query: quoteQuery,
    otherStatuses: { 409: "The zone's price is unknown" },
    handle: zoneController.quote,
  }),
  route("GET /parking/nearby", {
    summary: "List the zones and car parks around a point, nearest first",
    query: nearbyQuery,
    handle: zoneController.nearby,
  }),
];
