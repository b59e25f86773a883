import { pragueDate, type ById, type Clock, type Line, type LineDetail } from "@orloj/common";
import { Missing } from "../error/app.error";
import { lineDirections } from "../transit/line-directions";
import type { ServiceDay } from "../transit/service-day";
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

  /** Lines stay as they are until one of these is replaced. Each timetable has days of its own. */
  sources(): object[] {
    return [this.#today(), ...this.#alerts.inForce()];
  }

  list(): Line[] {
    return this.#timetables.current.lines;
  }

  get({ id }: ById): LineDetail {
    const timetable = this.#timetables.current;
    const line = timetable.findLine(id) ?? -1;
    const facts = timetable.lines[line];
    if (!facts) throw new Missing("LINE_NOT_FOUND");
    return {
      ...facts,
      directions: lineDirections(timetable, line, this.#today()),
      alerts: this.#alerts.forLine(line),
    };
  }

  #today(): ServiceDay {
    return this.#timetables.current.serviceDay(pragueDate(this.#clock.now()));
  }
}
