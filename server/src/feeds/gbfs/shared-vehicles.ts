import { HOUR_MS, type SharedKind, type SharedVehicle } from "@orloj/common";
import type { GbfsFiles, Station, StationStatus, VehicleStatus, VehicleType } from "./gbfs-files";

const KINDS = new Map<string, SharedKind>([
  ["bicycle", "bike"],
  ["cargo_bicycle", "bike"],
  ["car", "car"],
]);

// Many stations report only when something changes, so a shorter silence says nothing.
const STATION_SILENT_AFTER_MS = HOUR_MS;

/** What a system's vehicle types say about its vehicles. */
class Fleet {
  readonly #types;
  /** The kind of a vehicle whose type isn't given, where it can only be one. */
  readonly soleKind: SharedKind | undefined;

  constructor(types: VehicleType[] = []) {
    this.#types = new Map(types.map((type) => [type.vehicle_type_id, type]));
    const kinds = new Set(types.map((type) => KINDS.get(type.form_factor)));
    // By the standard, a system that lists no types has only bicycles.
    if (kinds.size === 0) this.soleKind = "bike";
    else if (kinds.size === 1) [this.soleKind] = kinds;
  }

  typeOf(typeId = ""): VehicleType | undefined {
    return this.#types.get(typeId);
  }

  /** Undefined for a scooter or moped, and for whatever might be one. */
  kindOf(typeId: string | undefined): SharedKind | undefined {
    return typeId === undefined ? this.soleKind : KINDS.get(this.typeOf(typeId)?.form_factor ?? "");
  }
}

type Offer = Omit<SharedVehicle, "operator">;

const isRentable = (vehicle: VehicleStatus): boolean =>
  !vehicle.is_reserved && !vehicle.is_disabled;

// The phone opens this address, so it may be nothing but a web page.
const rentalUrlOf = ({ rental_uris }: Station | VehicleStatus): string | undefined =>
  rental_uris?.web?.startsWith("https://") ? rental_uris.web : undefined;

/** The kinds that stand at a station with their counts. An empty station shows as one kind. */
function stockOf(status: StationStatus, fleet: Fleet, vehicles: VehicleStatus[]) {
  const byType = status.vehicle_types_available ?? [];
  if (byType.length === 0 && fleet.soleKind)
    return [[fleet.soleKind, status.num_vehicles_available] as const];

  const tallies =
    byType.length > 0
      ? byType
      : vehicles
          .filter((vehicle) => vehicle.station_id === status.station_id)
          .map((vehicle) => ({ ...vehicle, count: Number(isRentable(vehicle)) }));
  const counts = new Map<SharedKind, number>();
  for (const { vehicle_type_id, count } of tallies) {
    const kind = fleet.kindOf(vehicle_type_id);
    if (kind) counts.set(kind, (counts.get(kind) ?? 0) + count);
  }
  const inStock = [...counts].filter(([, count]) => count > 0);
  return inStock.length > 0 ? inStock : [...counts].slice(0, 1);
}

function atStations(files: GbfsFiles, fleet: Fleet): Offer[] {
  if (!files.station_status) return [];
  const { content: statuses, updatedAt } = files.station_status;
  const stations = new Map(
    files.station_information?.content.map((station) => [station.station_id, station]),
  );

  return statuses.flatMap((status) => {
    const station = stations.get(status.station_id);
    if (!station || !status.is_installed) return [];
    const { last_reported = updatedAt, is_renting } = status;
    const isSilent = updatedAt.getTime() - last_reported.getTime() > STATION_SILENT_AFTER_MS;
    return stockOf(status, fleet, files.vehicle_status?.content ?? []).map(([kind, count]) => ({
      id: `${kind}-station:${station.station_id}`,
      kind,
      lat: station.lat,
      lon: station.lon,
      available: is_renting ? count : 0,
      renting: is_renting,
      stationName: station.name,
      rentalUrl: rentalUrlOf(station),
      updatedAt: (isSilent ? last_reported : updatedAt).toISOString(),
    }));
  });
}

function freeFloating(files: GbfsFiles, fleet: Fleet): Offer[] {
  if (!files.vehicle_status) return [];
  const updatedAt = files.vehicle_status.updatedAt.toISOString();
  const counted = new Set(files.station_status?.content.map((status) => status.station_id));

  return files.vehicle_status.content.filter(isRentable).flatMap((vehicle) => {
    const { lat, lon, station_id = "", current_range_meters = 0 } = vehicle;
    const kind = fleet.kindOf(vehicle.vehicle_type_id);
    if (!kind || lat === undefined || lon === undefined || counted.has(station_id)) return [];
    return {
      id: `${kind}:${vehicle.vehicle_id}`,
      kind,
      lat,
      lon,
      available: 1,
      renting: true,
      model: fleet.typeOf(vehicle.vehicle_type_id)?.name,
      // Some systems give every pedal bike a range of 0.
      rangeM: current_range_meters > 0 ? Math.round(current_range_meters) : undefined,
      rentalUrl: rentalUrlOf(vehicle),
      updatedAt,
    };
  });
}

/** Joins a system's files into the bikes and cars that can be rented. */
export function sharedVehiclesOf(files: GbfsFiles, idPrefix: string): SharedVehicle[] {
  if (!files.system_information) return [];
  const operator = files.system_information.content.name;
  const fleet = new Fleet(files.vehicle_types?.content);
  return [...atStations(files, fleet), ...freeFloating(files, fleet)].map((offer) => ({
    ...offer,
    id: `${idPrefix}:${offer.id}`,
    operator,
  }));
}
