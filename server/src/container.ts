import type { Clock } from "@orloj/common";
import { asClass, asValue, createContainer } from "awilix";
import type pg from "pg";
import type { Route } from "./api/route";
import type { Command } from "./commands/command";
import type { Logger } from "./config/logger";
import type { Release } from "./config/release";
import type { Settings } from "./config/settings";
import type { JobKind } from "./db/job-queue";
import type { Gateways } from "./gateways/gateways";
import type { Dataset } from "./services/dataset.service";
import { accounts } from "./wiring/accounts.wiring";
import { cards } from "./wiring/cards.wiring";
import { documents } from "./wiring/documents.wiring";
import { general } from "./wiring/general.wiring";
import { journeys } from "./wiring/journeys.wiring";
import { mobility } from "./wiring/mobility.wiring";
import { places } from "./wiring/places.wiring";
import { sessions } from "./wiring/sessions.wiring";
import { transit } from "./wiring/transit.wiring";
import { vehicles } from "./wiring/vehicles.wiring";
import { zones } from "./wiring/zones.wiring";

/** What an entry point hands in. */
export interface Surroundings extends Gateways {
  settings: Settings;
  release: Release;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
}

const classes = {
  ...general.classes,
  ...accounts.classes,
  ...vehicles.classes,
  ...cards.classes,
  ...zones.classes,
  ...sessions.classes,
  ...documents.classes,
  ...transit.classes,
  ...journeys.classes,
  ...places.classes,
  ...mobility.classes,
};

export type Cradle = Surroundings & {
  [Name in keyof typeof classes]: InstanceType<(typeof classes)[Name]>;
};

type Made<Thing> = (cradle: Cradle) => Thing;

/** One area of the product. A class or function that wants what the cradle lacks won't compile. */
interface Area {
  classes: Record<string, new (cradle: Cradle) => object>;
  routers?: Made<Route[]>[];
  datasets?: Made<Dataset>[];
  commands?: Made<Command>[];
  jobs?: Made<void | Promise<void>>[];
  queues?: JobKind<object>[];
}

// Datasets load in this order.
const areas: Area[] = [
  general,
  accounts,
  vehicles,
  cards,
  zones,
  sessions,
  documents,
  transit,
  journeys,
  places,
  mobility,
];

export interface Container {
  cradle: Cradle;
  routes: Route[];
  datasets: Dataset[];
  commands: Command[];
  queues: JobKind<object>[];
  startJobs: () => Promise<void>;
}

/** A class is built when it is first asked for. */
function assemble(given: Partial<Surroundings>) {
  const container = createContainer<Cradle>({ strict: true });
  for (const [name, value] of Object.entries(given)) container.register(name, asValue(value));
  for (const [name, Class] of Object.entries<Area["classes"][string]>(classes)) {
    container.register(name, asClass(Class).singleton());
  }

  const { cradle } = container;
  const make = <Thing>(pick: (area: Area) => Made<Thing>[] | undefined): Thing[] =>
    areas.flatMap((area) => pick(area) ?? []).map((factory) => factory(cradle));
  return { cradle, make };
}

/** Only what an import needs, so that it can run where no key or secret is set. */
export function wireImports(
  given: Pick<Surroundings, "clock" | "logger" | "pool" | "feedGateway">,
) {
  const { cradle, make } = assemble(given);
  return { datasetService: cradle.datasetService, datasets: make((area) => area.datasets) };
}

export function wire(surroundings: Surroundings): Container {
  const { cradle, make } = assemble(surroundings);
  return {
    cradle,
    routes: make((area) => area.routers).flat(),
    datasets: make((area) => area.datasets),
    commands: make((area) => area.commands),
    queues: areas.flatMap((area) => area.queues ?? []),
    startJobs: async () => {
      for (const started of make((area) => area.jobs)) await started;
    },
  };
}
