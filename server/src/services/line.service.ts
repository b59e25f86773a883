import { pragueDate, type ById, type Clock, type Line, type LineDetail } from "@orloj/common";
import { Missing } from "../error/app.error";
import { lineDirections } from "../transit/line-directions";
import type { ServiceAlertService } from "./service-alert.service";
import type { TimetableService } from "./timetable.service";

interface Dependencies {
  clock: Clock;
  timetableService: TimetableService;
  serviceAlertService: ServiceAlertService;
}

export class LineService {
  readonly #clock;
  readonly #timetables;
  readonly #alerts;

  constructor({ clock, timetableService, serviceAlertService }: Dependencies) {
    this.#clock = clock;
    this.#timetables = timetableService;
    this.#alerts = serviceAlertService;
  }

  list(): Line[] {
    return this.#timetables.current.lines;
  }

  get({ id }: ById): LineDetail {
    const timetable = this.#timetables.current;
    const line = timetable.findLine(id) ?? -1;
    const facts = timetable.lines[line];
    if (!facts) throw new Missing("LINE_NOT_FOUND");
    const today = timetable.serviceDay(pragueDate(this.#clock.now()));
    return {
      ...facts,
      directions: lineDirections(timetable, line, today),
      alerts: this.#alerts.forLine(line),
    };
  }
}
