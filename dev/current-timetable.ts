import type { Container } from "../server/src/container";
import type { Report } from "../server/src/services/dataset.service";

export function keepTimetableCurrent(_server: Container, _report: Report): Promise<void> {
  return Promise.resolve();
}
