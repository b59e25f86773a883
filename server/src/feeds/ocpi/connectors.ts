import type { Connector } from "@orloj/common";

export interface OcpiConnector {
  standard: string;
  power_type?: string;
  max_voltage?: number;
  max_amperage?: number;
  max_electric_power?: number;
}

// The first that starts a standard's code names it, so the longer codes come first.
const EVERYDAY_NAMES = [
  ["IEC_62196_T2_COMBO", "CCS"],
  ["IEC_62196_T1_COMBO", "CCS1"],
  ["IEC_62196_T1", "Type 1"],
  ["IEC_62196_T2", "Type 2"],
  ["IEC_62196_T3", "Type 3"],
  ["IEC_60309", "CEE"],
  ["CHADEMO", "CHAdeMO"],
  ["DOMESTIC_F", "Schuko"],
  ["DOMESTIC_E", "230 V"],
  ["GBT", "GB/T"],
  ["TESLA", "Tesla"],
] as const;

const everydayName = (standard: string): string =>
  EVERYDAY_NAMES.find(([code]) => standard.startsWith(code))?.[1] ?? standard.replaceAll("_", " ");

const HIGHEST_PHASE_VOLTAGE = 300;

function phaseFactor({ power_type, max_voltage = 0 }: OcpiConnector): number {
  if (power_type?.startsWith("AC_2_PHASE")) return 2;
  if (power_type !== "AC_3_PHASE") return 1;
  // OCPI asks for the voltage of one phase, yet many operators give the 400 V between two.
  return max_voltage > HIGHEST_PHASE_VOLTAGE ? Math.sqrt(3) : 3;
}

/** Rounded as chargers are labelled: 3.7, 11, 22. */
function powerKW(connector: OcpiConnector): number | null {
  const { max_electric_power = 0, max_voltage = 0, max_amperage = 0 } = connector;
  const watts = max_electric_power || max_voltage * max_amperage * phaseFactor(connector);
  if (watts <= 0) return null;
  return watts < 10_000 ? Math.round(watts / 100) / 10 : Math.round(watts / 1000);
}

/** Counts connectors that are alike, the fastest first. */
export function summariseConnectors(connectors: OcpiConnector[]): Connector[] {
  const summary: Connector[] = [];
  for (const connector of connectors) {
    const one = { type: everydayName(connector.standard), powerKW: powerKW(connector), count: 1 };
    const alike = summary.find((other) => other.type === one.type && other.powerKW === one.powerKW);
    if (alike) alike.count++;
    else summary.push(one);
  }
  return summary.sort((a, b) => (b.powerKW ?? 0) - (a.powerKW ?? 0));
}
