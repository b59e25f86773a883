import type { Charger } from "@orloj/common";
import Joi from "joi";
import { OperatorError } from "../../error/operator.error";
import { latitude, longitude } from "../../validators/general.validator";
import { parseJson, readRecords, readShape } from "../json-records";
import { summariseConnectors, type OcpiConnector } from "./connectors";

interface Location {
  country_code?: string;
  party_id?: string;
  id: string | number;
  publish: boolean;
  name?: string;
  address?: string;
  coordinates: { latitude: number; longitude: number };
  operator?: { name?: string };
  owner?: { name?: string };
  evses: { status: string; connectors: OcpiConnector[] }[];
  last_updated: Date;
}

interface Answer {
  data: unknown[];
  status_code: number;
  status_message?: string;
  timestamp?: Date;
}

const SUCCESS = 1000;
const FIRST_ERROR_CODE = 2000;
const NOT_THERE = ["PLANNED", "REMOVED"];

const text = Joi.string().trim().empty("");
const amount = Joi.number().min(0);
const business = Joi.object({ name: text });

// OCPI's times are UTC, with or without the Z.
const instant = Joi.string()
  .replace(/(T[\d:.]+)$/, "$1Z")
  .isoDate()
  .custom((iso: string) => new Date(iso));

const connector = Joi.object<OcpiConnector>({
  standard: text.uppercase().required(),
  power_type: text.uppercase(),
  max_voltage: amount,
  max_amperage: amount,
  max_electric_power: amount,
});

const evse = Joi.object({
  status: text.uppercase().default("UNKNOWN"),
  connectors: Joi.array().items(connector).default([]),
});

const location = Joi.object<Location>({
  country_code: text,
  party_id: text,
  id: Joi.alternatives(text, Joi.number()).required(),
  publish: Joi.boolean().required(),
  name: text,
  address: text,
  coordinates: Joi.object({
    latitude: latitude.required(),
    longitude: longitude.required(),
  }).required(),
  operator: business,
  owner: business,
  evses: Joi.array().items(evse).default([]),
  last_updated: instant.required(),
}).or("name", "address");

const answer = Joi.object<Answer>({
  data: Joi.array().single().default([]),
  status_code: Joi.number().default(SUCCESS),
  status_message: text,
  timestamp: instant,
});

function toCharger(place: Location, answeredAt: Date | undefined, now: Date): Charger {
  const points = place.evses.filter(({ status }) => !NOT_THERE.includes(status));
  const hasStatus = points.some(({ status }) => status !== "UNKNOWN");
  // A status holds until it changes, so an endpoint vouches for it each time that it answers.
  const updatedAt = hasStatus && answeredAt ? answeredAt : place.last_updated;
  return {
    id: [place.country_code, place.party_id, place.id].join(":"),
    title: place.name ?? place.address ?? "",
    address: place.address ?? null,
    lat: place.coordinates.latitude,
    lon: place.coordinates.longitude,
    operator: place.operator?.name ?? place.owner?.name ?? null,
    connectors: summariseConnectors(points.flatMap((point) => point.connectors)),
    points: points.length,
    available: hasStatus ? points.filter(({ status }) => status === "AVAILABLE").length : null,
    updatedAt: (updatedAt < now ? updatedAt : now).toISOString(),
  };
}

/** Reads an endpoint's answer, or a file that holds a bare Location or a list of them. */
export async function readLocations(bytes: Uint8Array, now: Date): Promise<Charger[]> {
  const name = "The list of locations";
  const json = parseJson(bytes, name);
  const isAnswer = json instanceof Object && ("data" in json || "status_code" in json);
  const {
    data,
    status_code,
    status_message = "",
    timestamp,
  } = readShape(isAnswer ? json : { data: json }, answer, name);
  if (status_code >= FIRST_ERROR_CODE)
    throw new OperatorError(`The operator answered ${status_code} ${status_message}`.trim());

  return (await readRecords(data, location, name))
    .filter(({ publish }) => publish)
    .map((place) => toCharger(place, timestamp, now))
    .filter(({ connectors }) => connectors.length > 0);
}
