import { jsonListWriter } from "../../json/byte-writer";
import type { LineService } from "../../services/line.service";
import type { LiveVehicleService } from "../../services/live-vehicle.service";
import type { StopService } from "../../services/stop.service";
import type { TripUpdateService } from "../../services/trip-update.service";
import { boardJson } from "../../transit/board-json";
import { JsonText, type Handler } from "../route";

interface Dependencies {
  lineService: LineService;
  stopService: StopService;
  liveVehicleService: LiveVehicleService;
  tripUpdateService: TripUpdateService;
}

const writeRecords = jsonListWriter();

export class TransitController {
  readonly #lines;
  readonly #stops;
  readonly #vehicles;
  readonly #tripUpdates;

  constructor({ lineService, stopService, liveVehicleService, tripUpdateService }: Dependencies) {
    this.#lines = lineService;
    this.#stops = stopService;
    this.#vehicles = liveVehicleService;
    this.#tripUpdates = tripUpdateService;
  }

  lineSources = (): object[] => this.#lines.sources();

  searchSources = (): object[] => this.#stops.searchSources();

  timetableSources = (): object[] => [...this.lineSources(), this.#tripUpdates.current];

  listLines: Handler<"GET /lines"> = () => this.#lines.list();

  getLine: Handler<"GET /lines/:id"> = ({ params }) => this.#lines.get(params);

  searchStops: Handler<"GET /stops"> = ({ query }) =>
    new JsonText(writeRecords(this.#stops.search(query)));

  getTimetable: Handler<"GET /stops/:id/timetable"> = ({ params, query }) =>
    new JsonText(boardJson(this.#stops.timetable({ ...params, ...query })));

  getNextDepartures: Handler<"GET /stops/:id/departures"> = ({ params, query }) =>
    new JsonText(boardJson(this.#stops.nextDepartures({ ...params, ...query })));

  listVehicles: Handler<"GET /live"> = ({ query }) =>
    new JsonText(writeRecords(this.#vehicles.list(query)));
}
