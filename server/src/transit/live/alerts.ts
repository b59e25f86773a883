import type { ServiceAlert } from "@orloj/common";
import type { Timetable } from "../timetable";
import type { LineIndex, StopGroup } from "../timetable-data";
import type { AlertReport, AlertSubject } from "./reports";

/** An alert with the lines and stops on whose pages it belongs. */
export interface PlacedAlert {
  alert: ServiceAlert;
  periods: AlertReport["periods"];
  /** Lines affected along their whole route, and so at each of their stops. */
  wholeLines: Set<LineIndex>;
  /** Those, and lines affected only at some stop. */
  lines: Set<LineIndex>;
  groups: Set<StopGroup>;
}

function linesNamed(
  timetable: Timetable,
  { lineId, tripId }: AlertSubject,
): LineIndex[] | undefined {
  if (lineId) return [timetable.findLine(lineId) ?? []].flat();
  if (tripId) return timetable.findTrips(tripId).map((trip) => timetable.patternOf(trip).line);
  return undefined;
}

/** Alerts only inform. "No service" on a line may mean a single train, so none cancels a trip. */
export function placeAlert(timetable: Timetable, report: AlertReport): PlacedAlert {
  const { subjects, periods, ...text } = report;
  const named = new Set<LineIndex>();
  const wholeLines = new Set<LineIndex>();
  const lines = new Set<LineIndex>();
  const groups = new Set<StopGroup>();

  for (const subject of subjects) {
    const { stopId, mode } = subject;
    const group = stopId ? timetable.findGroup(stopId) : undefined;
    if (group) groups.add(group);
    const own = linesNamed(timetable, subject);
    for (const line of own ?? (stopId ? (group?.lines ?? []) : timetable.lines.keys())) {
      if (mode && timetable.lines[line]!.mode !== mode) continue;
      lines.add(line);
      if (own) named.add(line);
      if (!stopId) wholeLines.add(line);
    }
  }
  const codes = [...named].sort((a, b) => a - b).map((line) => timetable.lines[line]!.code);
  return { alert: { ...text, lineCodes: [...new Set(codes)] }, periods, wholeLines, lines, groups };
}

export const isInForce = ({ periods }: PlacedAlert, nowMs: number): boolean =>
  periods.length === 0 ||
  periods.some(({ fromMs = 0, untilMs = Infinity }) => fromMs <= nowMs && nowMs < untilMs);

export const concernsStop = ({ groups, wholeLines }: PlacedAlert, group: StopGroup): boolean =>
  groups.has(group) || group.lines.some((line) => wholeLines.has(line));
