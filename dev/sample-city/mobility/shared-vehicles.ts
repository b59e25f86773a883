import type { SampleFiles } from "../sample-files";
import { besideEachStop, CENTRAL_STOP } from "./beside-stop";

// The stand-in replaces these with the time of each request.
const VERSION_2 = { version: "2.3", ttl: 60, last_updated: 1_700_000_000 };
const VERSION_3 = { version: "3.0", ttl: 60, last_updated: "2024-01-01T00:00:00Z" };

const CLOSED_STATION = "Celetná";
const CAR_MODELS = [
  { model: "Škoda Fabia", propulsion_type: "combustion" },
  { model: "Škoda Enyaq", propulsion_type: "electric" },
  { model: "Toyota Yaris", propulsion_type: "hybrid" },
];

const inCzech = (text: string) => [{ text, language: "cs" }];

const system = (folder: string, header: object, files: Record<string, object>): SampleFiles =>
  Object.fromEntries(
    Object.entries(files).map(([name, data]) => [
      `gbfs/${folder}/${name}.json`,
      JSON.stringify({ ...header, data }),
    ]),
  );

export function sampleBikeFiles(): SampleFiles {
  const stations = besideEachStop(90, -40).map((place, index) => ({
    station_id: String(index + 1),
    ...place,
  }));
  return system("bikes", VERSION_2, {
    system_information: {
      system_id: "sample-bikes",
      language: "cs",
      name: "Sample Bikes",
      timezone: "Europe/Prague",
    },
    station_information: { stations },
    station_status: {
      stations: stations.map(({ station_id, name }, index) => ({
        station_id,
        num_bikes_available: name === CLOSED_STATION ? 4 : (index * 5) % 9,
        is_installed: true,
        is_renting: name !== CLOSED_STATION,
        is_returning: true,
        last_reported: VERSION_2.last_updated,
      })),
    },
  });
}

export function sampleCarFiles(): SampleFiles {
  const places = besideEachStop(130, -110).filter(
    ({ name }, index) => index % 3 === 0 || name === CENTRAL_STOP,
  );
  return system("cars", VERSION_3, {
    system_information: {
      system_id: "sample-cars",
      languages: ["cs"],
      name: inCzech("Sample Cars"),
      opening_hours: "24/7",
      feed_contact_email: "feeds@example.test",
      timezone: "Europe/Prague",
    },
    vehicle_types: {
      vehicle_types: CAR_MODELS.map(({ model, propulsion_type }, index) => ({
        vehicle_type_id: String(index),
        form_factor: "car",
        propulsion_type,
        max_range_meters: 500_000,
        name: inCzech(model),
      })),
    },
    vehicle_status: {
      vehicles: places.map(({ lat, lon }, index) => ({
        vehicle_id: `car-${index + 1}`,
        vehicle_type_id: String(index % CAR_MODELS.length),
        lat,
        lon,
        rental_uris: { web: `https://cars.example.test/${index + 1}` },
        is_reserved: index === 0,
        is_disabled: false,
        current_range_meters: 120_000 + ((index * 70_000) % 360_000),
      })),
    },
  });
}
