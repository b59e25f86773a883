import type { LatLon } from "@orloj/common";
import Joi from "joi";
import { latitude, longitude } from "../../validators/general.validator";
import { parseJson, readRecords, readShape } from "../json-records";

// Each file is read into the terms of GBFS 3.0. The `rename` rules cover 2.3.

type Links = { name: string; url: string }[];

interface Rentable {
  rental_uris?: { web?: string };
}

export interface VehicleType {
  vehicle_type_id: string;
  form_factor: string;
  name?: string;
}

export interface Station extends LatLon, Rentable {
  station_id: string;
  name: string;
}

export interface StationStatus {
  station_id: string;
  num_vehicles_available: number;
  vehicle_types_available?: { vehicle_type_id: string; count: number }[];
  is_installed: boolean;
  is_renting: boolean;
  last_reported?: Date;
}

export interface VehicleStatus extends Partial<LatLon>, Rentable {
  vehicle_id: string;
  vehicle_type_id?: string;
  station_id?: string;
  is_reserved: boolean;
  is_disabled: boolean;
  current_range_meters?: number;
}

export interface GbfsContents {
  gbfs: Links;
  system_information: { name: string };
  vehicle_types: VehicleType[];
  station_information: Station[];
  station_status: StationStatus[];
  vehicle_status: VehicleStatus[];
}
export type GbfsFileName = keyof GbfsContents;

export interface GbfsFile<Name extends GbfsFileName> {
  content: GbfsContents[Name];
  updatedAt: Date;
  ttlSec: number;
}
export type GbfsFiles = { [Name in GbfsFileName]?: GbfsFile<Name> };

const id = Joi.alternatives(Joi.string(), Joi.number().cast("string"));
const count = Joi.number().integer().min(0);
const flag = Joi.boolean().truthy(1, "1").falsy(0, "0");
const instant = Joi.alternatives(Joi.date().timestamp("unix"), Joi.date().iso());
const rental_uris = Joi.object({ web: Joi.string() });

const translations = Joi.array()
  .items(Joi.object({ text: Joi.string().trim().required(), language: Joi.string() }).required())
  .custom(
    (all: { text: string; language?: string }[]) =>
      (all.find(({ language }) => language?.startsWith("cs")) ?? all[0])?.text,
  );
const text = Joi.alternatives(Joi.string().trim(), translations);

const envelope = Joi.object<{ last_updated: Date; ttl: number; data: Record<string, unknown> }>({
  last_updated: instant.required(),
  ttl: Joi.number().default(0),
  data: Joi.object().required(),
});

const discovery = Joi.object<{ feeds: Links }>({
  feeds: Joi.array()
    .items(Joi.object({ name: Joi.string().required(), url: Joi.string().required() }))
    .required(),
});

const system = Joi.object<{ name: string }>({ name: text.required() });

const vehicleType = Joi.object<VehicleType>({
  vehicle_type_id: id.required(),
  form_factor: Joi.string().lowercase().required(),
  name: text,
});

const station = Joi.object<Station>({
  station_id: id.required(),
  name: text.required(),
  lat: latitude.required(),
  lon: longitude.required(),
  rental_uris,
});

const stationStatus = Joi.object<StationStatus>({
  station_id: id.required(),
  num_vehicles_available: count.required(),
  vehicle_types_available: Joi.array().items(
    Joi.object({ vehicle_type_id: id.required(), count: count.required() }),
  ),
  is_installed: flag.required(),
  is_renting: flag.required(),
  last_reported: instant,
}).rename("num_bikes_available", "num_vehicles_available", { override: true });

const vehicleStatus = Joi.object<VehicleStatus>({
  vehicle_id: id.required(),
  vehicle_type_id: id,
  station_id: id,
  lat: latitude,
  lon: longitude,
  is_reserved: flag.required(),
  is_disabled: flag.required(),
  current_range_meters: Joi.number().unsafe(),
  rental_uris,
}).rename("bike_id", "vehicle_id", { override: true });

type Reader<Content> = (data: Record<string, unknown>, name: string) => Content | Promise<Content>;

const listOf =
  <Shape>(schema: Joi.ObjectSchema<Shape>, key: string, formerKey = key): Reader<Shape[]> =>
  (data, name) => {
    const list = Joi.array<unknown[]>().label(`data.${key}`);
    return readRecords(readShape(data[key] ?? data[formerKey], list, name), schema, name);
  };

const readers: { [Name in GbfsFileName]: Reader<GbfsContents[Name]> } = {
  gbfs(data, name) {
    // 2.3 lists the files once for each language.
    const listing = data.feeds ? data : (data.cs ?? data.en ?? Object.values(data)[0]);
    return readShape(listing, discovery, name).feeds.map((link) =>
      link.name === "free_bike_status" ? { ...link, name: "vehicle_status" } : link,
    );
  },
  system_information: (data, name) => readShape(data, system, name),
  vehicle_types: listOf(vehicleType, "vehicle_types"),
  station_information: listOf(station, "stations"),
  station_status: listOf(stationStatus, "stations"),
  vehicle_status: listOf(vehicleStatus, "vehicles", "bikes"),
};

export async function readGbfsFile<Name extends GbfsFileName>(
  name: Name,
  bytes: Uint8Array,
  now: Date,
): Promise<GbfsFile<Name>> {
  const { last_updated, ttl, data } = readShape(parseJson(bytes, name), envelope, name);
  return {
    content: await readers[name](data, name),
    // A provider whose clock runs ahead would otherwise never go stale.
    updatedAt: last_updated < now ? last_updated : now,
    ttlSec: ttl,
  };
}
