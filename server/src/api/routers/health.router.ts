import type { HealthController } from "../controllers/health.controller";
import { route, type Route } from "../route";

export const healthRouter = ({
  healthController,
}: {
  healthController: HealthController;
}): Route[] => [
  route("GET /health/ready", {
    summary: "Tell whether the database answers and the city data is loaded",
    handle: healthController.ready,
  }),
];
