import {
  addMinutes,
  distanceM,
  isRide,
  NEARBY_RADIUS_M,
  price,
  USUAL_PARK_AND_RIDE_MIN,
  type Clock,
  type Journey,
  type LatLon,
  type ParkAndRideOption,
  type ParkAndRideQuery,
  type PricedZone,
} from "@orloj/common";
import type { Breadth } from "../transit/journeys/shortlist";
import type { JourneyService } from "./journey.service";
import type { ZoneService } from "./zone.service";

interface Dependencies {
  clock: Clock;
  journeyService: JourneyService;
  zoneService: ZoneService;
}

const TRIED = 5;
const OFFERED = 3;
const NEXT_FEW: Breadth = { windowSec: 15 * 60, atLeast: 1 };
/** How much longer than the straight line the way by a car park may be. */
const MOST_DETOUR = 1.5;
/** Car parks this close serve one station, so only the largest of them is offered. */
const SAME_STATION_M = 500;

// These only rank the options. Driving weighs more than riding, as leaving the car is the point.
const MINUTES_PER_DRIVEN_KM = 5;
const MINUTES_PER_TRANSFER = 5;
const FAR_WORSE_MIN = 30;

const effortOfRiding = ({ durationMin, transfers }: Journey): number =>
  durationMin + transfers * MINUTES_PER_TRANSFER;
const effortOf = (option: ParkAndRideOption): number =>
  effortOfRiding(option.journey) + (option.distanceM / 1000) * MINUTES_PER_DRIVEN_KM;

export class ParkAndRideService {
  readonly #clock;
  readonly #journeys;
  readonly #zones;

  constructor({ clock, journeyService, zoneService }: Dependencies) {
    this.#clock = clock;
    this.#journeys = journeyService;
    this.#zones = zoneService;
  }

  async find({
    departAt,
    minutes = USUAL_PARK_AND_RIDE_MIN,
    ...places
  }: ParkAndRideQuery): Promise<ParkAndRideOption[]> {
    const { origin: driver, destination } = this.#journeys.locate(places);
    const atMs = departAt ? Date.parse(departAt) : this.#clock.now().getTime();

    const tries = this.#onTheWay(driver, destination, minutes).map(
      async ({ code, name, lat, lon, tariff }) => {
        const request = { origin: { name, lat, lon }, destination, atMs };
        const [journey] = (await this.#journeys.plan(request, NEXT_FEW))
          .filter(({ sections }) => sections.some(isRide))
          .sort((a, b) => effortOfRiding(a) - effortOfRiding(b));
        if (!journey) return [];
        return {
          zoneCode: code,
          name,
          lat,
          lon,
          distanceM: Math.round(distanceM(driver, { lat, lon })),
          amountMinor: price(tariff, atMs, addMinutes(atMs, minutes)),
          journey,
        };
      },
    );
    const options = (await Promise.all(tries))
      .flat()
      .sort((a, b) => effortOf(a) - effortOf(b))
      .slice(0, OFFERED);
    const leastEffort = Math.min(...options.map(effortOf));
    return options.filter((option) => effortOf(option) <= leastEffort + FAR_WORSE_MIN);
  }

  /** The nearest car parks that can be paid for the stay and come before the destination. */
  #onTheWay(driver: LatLon, destination: LatLon, minutes: number): PricedZone[] {
    const directM = distanceM(driver, destination);
    return this.#zones
      .carParks()
      .filter((zone): zone is PricedZone => zone.type === "pr" && zone.tariff !== null)
      .filter((zone) => {
        const [drivenM, riddenM] = [distanceM(driver, zone), distanceM(zone, destination)];
        const isOnTheWay = drivenM < directM && drivenM + riddenM <= MOST_DETOUR * directM;
        return isOnTheWay && riddenM > NEARBY_RADIUS_M && zone.maxStayMin >= minutes;
      })
      .sort((a, b) => (b.spaces ?? 0) - (a.spaces ?? 0))
      .filter((zone, _, all) => all.find((one) => distanceM(one, zone) < SAME_STATION_M) === zone)
      .sort((a, b) => distanceM(driver, a) - distanceM(driver, b))
      .slice(0, TRIED);
  }
}
