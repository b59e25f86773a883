import type { SampleFiles } from "../sample-files";
import { besideEachStop, CENTRAL_STOP } from "./beside-stop";

const last_updated = "2024-01-01T00:00:00Z";

const TYPE_2 = {
  standard: "IEC_62196_T2",
  format: "SOCKET",
  power_type: "AC_3_PHASE",
  max_voltage: 230,
  max_amperage: 32,
};
const direct = (standard: string, kilowatts: number) => ({
  standard,
  format: "CABLE",
  power_type: "DC",
  max_voltage: 500,
  max_amperage: kilowatts * 2,
});

const KERBSIDE = [
  { status: "AVAILABLE", connectors: [TYPE_2] },
  { status: "CHARGING", connectors: [TYPE_2] },
];
const HUB = [
  { status: "AVAILABLE", connectors: [direct("IEC_62196_T2_COMBO", 150), direct("CHADEMO", 50)] },
  ...KERBSIDE,
];

export function sampleChargerFiles(): SampleFiles {
  const locations = besideEachStop(110, 70)
    .filter(({ name }, index) => index % 2 === 0 || name === CENTRAL_STOP)
    .map(({ name, lat, lon }, index) => ({
      country_code: "CZ",
      party_id: "SMP",
      id: String(index + 1),
      publish: index > 0,
      name,
      address: `${name} ${index + 1}`,
      city: "Praha",
      country: "CZE",
      coordinates: { latitude: lat.toFixed(6), longitude: lon.toFixed(6) },
      operator: { name: "Sample Energy" },
      evses: (index % 3 === 0 || name === CENTRAL_STOP ? HUB : KERBSIDE).map((evse, point) => ({
        uid: `${index + 1}-${point + 1}`,
        status: evse.status,
        connectors: evse.connectors.map((plug, id) => ({ id: String(id), ...plug, last_updated })),
        last_updated,
      })),
      time_zone: "Europe/Prague",
      last_updated,
    }));
  return { "chargers.json": JSON.stringify(locations) };
}
