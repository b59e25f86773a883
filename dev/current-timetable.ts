import { pragueDate } from "@orloj/common";
import type { Container } from "../server/src/container";
import type { Report } from "../server/src/services/dataset.service";
import { dayNumberOf } from "../server/src/transit/service-day";
import { EMPTY_TIMETABLE, Timetable } from "../server/src/transit/timetable";
import type { DayNumber, TimetableData } from "../server/src/transit/timetable-data";

const CHECK_EVERY_MS = 250;

/** As far as keeps yesterday, whose night trips run today, so that most days ahead are covered. */
function weeksToMove({ firstDay, lastDay }: TimetableData, today: DayNumber): number {
  if (today <= lastDay) return 0;
  return Math.max(Math.floor((today - 1 - firstDay) / 7), Math.ceil((today - lastDay) / 7));
}

function movedForward(data: TimetableData, weeks: number): Timetable {
  const move = (day: DayNumber) => day + 7 * weeks;
  return new Timetable({
    ...data,
    firstDay: move(data.firstDay),
    lastDay: move(data.lastDay),
    services: data.services.map(({ weekdays, from, until, added, removed }) => ({
      weekdays,
      from: move(from),
      until: move(until),
      added: added.map(move),
      removed: removed.map(move),
    })),
  });
}

/**
 * Moves an expired timetable forward by whole weeks, now and whenever the clock or the timetable
 * changes. Only the copy in memory moves: the database keeps the feed's own dates.
 */
export async function keepTimetableCurrent({ cradle }: Container, report: Report): Promise<void> {
  const { clock, ticker, datasetService, timetableService } = cradle;
  let last = { imported: EMPTY_TIMETABLE, served: EMPTY_TIMETABLE, weeks: 0 };

  function check(): void {
    const { current } = timetableService;
    if (current === EMPTY_TIMETABLE) return;
    if (current !== last.served) last = { imported: current, served: current, weeks: 0 };
    const { imported } = last;
    const weeks = weeksToMove(imported.data, dayNumberOf(pragueDate(clock.now())));
    if (weeks === last.weeks) return;

    const served = weeks === 0 ? imported : movedForward(imported.data, weeks);
    last = { imported, served, weeks };
    timetableService.current = served;
    report(
      `The timetable ended on ${imported.validUntil}. For development it is moved forward by ` +
        `${weeks} weeks, to cover ${served.validFrom} to ${served.validUntil}.`,
    );
  }

  await datasetService.loadChanged([timetableService]);
  check();
  ticker.every(CHECK_EVERY_MS, "current timetable", () => Promise.resolve().then(check));
}
