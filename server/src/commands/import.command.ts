import { parseFeedSource } from "../config/feed.settings";
import { OperatorError } from "../error/operator.error";
import type { Dataset, DatasetService } from "../services/dataset.service";
import type { Command } from "./command";

export function importCommand(datasetService: DatasetService, datasets: Dataset[]): Command {
  const kinds = datasets.map(({ kind }) => kind).join(", ");
  return {
    name: "import",
    takes: ["<kind>", "<file or URL>"],
    summary: `Replace one kind of city data: ${kinds}`,
    async run([kind, path = ""], report) {
      const dataset = datasets.find((candidate) => candidate.kind === kind);
      if (!dataset) throw new OperatorError(`The kind must be one of: ${kinds}`);
      const source = parseFeedSource(path);
      await (source
        ? datasetService.importFeed({ dataset, source, report })
        : datasetService.importFile({ dataset, path, report }));
    },
  };
}
