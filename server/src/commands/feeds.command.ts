import { inPrague, type Clock } from "@orloj/common";
import type { DatasetService } from "../services/dataset.service";
import type { FeedHealthService } from "../services/feed-health.service";
import type { Command } from "./command";

interface Dependencies {
  clock: Clock;
  datasetService: DatasetService;
  feedHealthService: FeedHealthService;
}

export const feedsCommand = ({
  clock,
  datasetService,
  feedHealthService,
}: Dependencies): Command => ({
  name: "feeds",
  takes: [],
  summary: "Show the age of imported data and live feeds",
  async run(_args, report) {
    const age = (at: Date) => `${at.toISOString()} (${inPrague(at).from(clock.now())})`;
    const imports = await datasetService.list();
    const polls = await feedHealthService.list();

    if (imports.length === 0) report("No city data has been imported.");
    for (const { kind, importedAt } of imports) report(`${kind}: imported ${age(importedAt)}`);
    if (polls.length === 0) report("No live feed has been polled.");
    for (const { name, succeededAt, failure } of polls) {
      const state = succeededAt ? `last read ${age(succeededAt)}` : "never read";
      report(`${name}: ${state}${failure === null ? "" : `. FAILING: ${failure}`}`);
    }
  },
});
