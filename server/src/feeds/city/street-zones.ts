import {
  isInBbox,
  MINOR_PER_CROWN,
  normaliseZoneCode,
  zoneCodeKey,
  type LonLat,
  type StreetTariff,
} from "@orloj/common";
import Joi from "joi";
import { messageOf, OperatorError } from "../../error/operator.error";
import { AROUND_PRAGUE, fieldKey, MAX_TEXT_LENGTH, tidy } from "./city-file";
import { insidePoint } from "./inside-point";
import { parseTariffText } from "./tariff-text";
import {
  CITY_OPERATOR,
  CROWNS_RANGE,
  MAX_STAY_RANGE,
  SPACES_RANGE,
  type ZoneRecord,
} from "./zone-record";

const CATEGORIES = {
  RES: { type: "residential", maxStayMin: 60 },
  MIX: { type: "mixed", maxStayMin: 1440 },
  VIS: { type: "visitor", maxStayMin: 120 },
} as const;

const COACH_BAY = /^\s*BUS-/i;

/** Under the names that `fieldKey` gives them, since exports differ in letter case. */
interface Properties {
  code: string;
  category: keyof typeof CATEGORIES;
  tariftext?: string;
  name?: string;
  maxstaymin?: number;
  holidaycapczk?: number;
  spaces?: number;
}

type Geometry =
  | { type: "Polygon"; coordinates: LonLat[][] }
  | { type: "MultiPolygon"; coordinates: LonLat[][][] };

interface Feature {
  properties?: Record<string, unknown> | null;
  geometry?: unknown;
}

const blank = Joi.valid(null, "");
const line = Joi.string().trim().max(MAX_TEXT_LENGTH).custom(tidy).empty(blank);
const within = ({ min, max }: { min: number; max: number }) =>
  Joi.number().min(min).max(max).empty(blank);

const propertiesSchema = Joi.object<Properties, true>({
  code: line.required(),
  category: line
    .uppercase()
    .valid(...Object.keys(CATEGORIES))
    .required(),
  tariftext: Joi.string().empty(blank),
  name: line,
  maxstaymin: within(MAX_STAY_RANGE).integer().label("maxStayMin"),
  holidaycapczk: within(CROWNS_RANGE).label("holidayCapCzk"),
  spaces: within(SPACES_RANGE).integer(),
}).unknown();

function isNearPrague(corner: unknown): corner is LonLat {
  const [lon, lat] = Array.isArray(corner) ? (corner as unknown[]) : [];
  const isPosition = typeof lon === "number" && typeof lat === "number";
  return isPosition && isInBbox({ lat, lon }, AROUND_PRAGUE);
}

const ring = Joi.array()
  .min(4)
  .custom((corners: unknown[], helpers) => {
    if (!corners.every(isNearPrague)) {
      return helpers.message({
        custom: "its corners must be longitude and latitude near Prague. Export it as WGS 84",
      });
    }
    const flat = corners.map(([lon, lat]) => [lon, lat]);
    const isClosed = String(flat[0]) === String(flat.at(-1));
    return isClosed ? flat : helpers.message({ custom: "an outline must end where it starts" });
  });
const polygon = Joi.array().min(1).items(ring).required();

const geometrySchema = Joi.object<Geometry>({
  type: Joi.valid("Polygon", "MultiPolygon").required().label("geometry type"),
  coordinates: Joi.when("type", {
    is: "Polygon",
    then: polygon,
    otherwise: Joi.array().items(polygon).required(),
  }),
})
  .unknown()
  .required()
  .label("geometry");

/** Reads the city's GeoJSON layer of street zones. Bays for coaches are counted and left out. */
export function readStreetZones(text: string): { zones: ZoneRecord[]; coachBays: number } {
  const features = featuresIn(text);
  const numbersByCode = new Map<string, number>();

  const zones = features.flatMap((feature, index) => {
    const properties = Object.fromEntries(
      Object.entries(feature?.properties ?? {}).map(([name, value]) => [fieldKey(name), value]),
    );
    const code = typeof properties.code === "string" ? properties.code : "";
    if (COACH_BAY.test(code)) return [];
    try {
      const zone = toZone(valid(propertiesSchema, properties), feature?.geometry);
      const earlier = numbersByCode.get(zoneCodeKey(zone.code));
      if (earlier) throw new OperatorError(`feature ${earlier} has the same code`);
      numbersByCode.set(zoneCodeKey(zone.code), index + 1);
      return zone;
    } catch (error) {
      throw new OperatorError(`Feature ${index + 1}${code && ` (${code})`}: ${messageOf(error)}`);
    }
  });
  if (zones.length === 0) throw new OperatorError("The file holds no zones");
  return { zones, coachBays: features.length - zones.length };
}

function featuresIn(text: string): (Feature | null)[] {
  let collection;
  try {
    collection = JSON.parse(text) as { features?: unknown } | null;
  } catch (error) {
    throw new OperatorError(`The file is not complete JSON: ${tidy(messageOf(error))}`);
  }
  if (Array.isArray(collection?.features)) return collection.features as (Feature | null)[];
  throw new OperatorError("The file is not a GeoJSON FeatureCollection");
}

function valid<Value>(schema: Joi.ObjectSchema<Value>, value: unknown): Value {
  const result = schema.validate(value);
  if (result.error) throw result.error;
  return result.value;
}

function toZone(properties: Properties, geometry: unknown): ZoneRecord {
  const shape = valid(geometrySchema, geometry);
  const coordinates = shape.type === "Polygon" ? [shape.coordinates] : shape.coordinates;
  const position = insidePoint(coordinates);
  if (!position) throw new OperatorError("its outline encloses nothing");

  const code = normaliseZoneCode(properties.code);
  const usual = CATEGORIES[properties.category];
  return {
    code,
    type: usual.type,
    name: properties.name ?? code,
    ...position,
    polygon: { type: "MultiPolygon", coordinates },
    tariff: tariffOf(properties),
    maxStayMin: properties.maxstaymin ?? usual.maxStayMin,
    spaces: properties.spaces ?? null,
    operatorId: CITY_OPERATOR,
  };
}

function tariffOf({ tariftext = "", holidaycapczk: cap }: Properties): StreetTariff | null {
  const clauses = parseTariffText(tariftext);
  const holidayCapMinor = cap === undefined ? undefined : Math.round(cap * MINOR_PER_CROWN);
  return clauses ? { kind: "street", clauses, holidayCapMinor } : null;
}
