import type { Report } from "../services/dataset.service";

/** Something the operator can do from the command line. */
export interface Command {
  name: string;
  /** Placeholders for its arguments, all required. */
  takes: string[];
  summary: string;
  run(args: string[], report: Report): Promise<void>;
}
