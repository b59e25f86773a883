import type { Line } from "@orloj/common";
import { onceEach } from "../../search/once-each";
import type { LineService } from "../../services/line.service";
import type { LiveVehicleService } from "../../services/live-vehicle.service";
import type { StopService } from "../../services/stop.service";
import { boardJson } from "../../transit/board-json";
import { jsonListWriter } from "../json-list";
import { JsonText, type Handler } from "../route";

interface Dependencies {
  lineService: LineService;
  stopService: StopService;
  liveVehicleService: LiveVehicleService;
}

const linesJson = onceEach((lines: Line[]) => Buffer.from(JSON.stringify(lines)));
const writeVehicles = jsonListWriter();

export class TransitController {
  readonly #lines;
  readonly #stops;
  readonly #vehicles;

  constructor({ lineService, stopService, liveVehicleService }: Dependencies) {
    this.#lines = lineService;
    this.#stops = stopService;
    this.#vehicles = liveVehicleService;
  }

  listLines: Handler<"GET /lines"> = () => new JsonText(linesJson(this.#lines.list()));

  getLine: Handler<"GET /lines/:id"> = ({ params }) => this.#lines.get(params);

  searchStops: Handler<"GET /stops"> = ({ query }) => this.#stops.search(query);

  getTimetable: Handler<"GET /stops/:id/timetable"> = ({ params, query }) =>
    new JsonText(boardJson(this.#stops.timetable({ ...params, ...query })));

  getNextDepartures: Handler<"GET /stops/:id/departures"> = ({ params, query }) =>
    new JsonText(boardJson(this.#stops.nextDepartures({ ...params, ...query })));

  listVehicles: Handler<"GET /live"> = ({ query }) =>
    new JsonText(writeVehicles(this.#vehicles.list(query)));
}
