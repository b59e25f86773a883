import {
  addMinutes,
  isCarPark,
  isFreeNow,
  paidSpanMin,
  price,
  type NearbyZone,
} from "@orloj/common";

export const PARKING_ORDERS = ["nearest", "cheapest"] as const;
export type ParkingOrder = (typeof PARKING_ORDERS)[number];

export interface StayChoice {
  stayMin: number | undefined;
  order: ParkingOrder;
}

interface AlikeZones {
  /** The nearest of its kind. */
  zone: NearbyZone;
  /** The other zones with the same colour, tariff and max stay, nearest first. */
  alike: NearbyZone[];
}

export interface ParkingOption extends AlikeZones {
  freeNow: boolean;
  /** The price of the whole stay, where a stay is chosen and the tariff is known. */
  totalMinor?: number;
  tooShort: boolean;
}

/** Takes the zones nearest first. */
export function parkingOptions(
  zones: NearbyZone[],
  { stayMin, order, now }: StayChoice & { now: number },
): ParkingOption[] {
  const options = foldAlike(zones).map((folded): ParkingOption => {
    const { tariff, maxStayMin } = folded.zone;
    const freeNow = tariff !== null && isFreeNow(tariff, now);
    if (!tariff || stayMin === undefined) return { ...folded, freeNow, tooShort: false };
    return {
      ...folded,
      freeNow,
      totalMinor: price(tariff, now, addMinutes(now, stayMin)),
      tooShort: paidSpanMin(tariff, now, stayMin) > maxStayMin,
    };
  });
  return order === "cheapest" ? options.sort(cheapestFirst) : options;
}

function foldAlike(zones: NearbyZone[]): AlikeZones[] {
  const byTerms = new Map<string, AlikeZones>();
  for (const zone of zones) {
    const { code, type, maxStayMin, tariff } = zone;
    const terms = isCarPark(type) ? code : JSON.stringify([type, maxStayMin, tariff]);
    const folded = byTerms.get(terms);
    if (folded) folded.alike.push(zone);
    else byTerms.set(terms, { zone, alike: [] });
  }
  return [...byTerms.values()];
}

/** An unknown price comes last, after those where the car can't stay long enough. */
const cheapestFirst = (a: ParkingOption, b: ParkingOption): number =>
  Number(a.totalMinor === undefined) - Number(b.totalMinor === undefined) ||
  Number(a.tooShort) - Number(b.tooShort) ||
  (a.totalMinor ?? 0) - (b.totalMinor ?? 0) ||
  a.zone.distanceM - b.zone.distanceM;
