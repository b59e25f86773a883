import type { DatasetService } from "../../services/dataset.service";
import type { Handler } from "../route";

export class HealthController {
  readonly #datasets;

  constructor({ datasetService }: { datasetService: DatasetService }) {
    this.#datasets = datasetService;
  }

  // Stored city data is loaded before the server listens, so only the database is left to ask.
  ready: Handler<"GET /health/ready"> = async () => {
    await this.#datasets.list();
    return { status: "ready" };
  };
}
