import type { Logger } from "../config/logger";
import type { Settings } from "../config/settings";
import type { ZoneService } from "../services/zone.service";

interface Dependencies {
  settings: Settings;
  logger: Logger;
  zoneService: ZoneService;
}

/** Runs at start-up: a mistyped operator would silently get the usual rate on its invoices. */
export function vatOperatorsJob({ settings, logger, zoneService }: Dependencies): void {
  const known = new Set(zoneService.all().map(({ operatorId }) => operatorId.toLowerCase()));
  const unknown = [...settings.VAT_BY_OPERATOR.keys()].filter((operator) => !known.has(operator));
  if (unknown.length > 0) {
    logger.warn({ unknown, known: [...known] }, "VAT_BY_OPERATOR names an operator of no zone");
  }
}
