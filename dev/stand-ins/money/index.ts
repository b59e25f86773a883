import type { StandInContext } from "../stand-in";
import { Bank, type Movement } from "./bank";
import { gatewayApi } from "./gateway-api";
import { gatewayPages } from "./gateway-pages";
import { openRegistry, type Registration } from "./registry";

export interface Ledger {
  movements: Movement[];
  registrations: Registration[];
}

/** The payment gateway and the city registry, as docs/provider-contracts.md describes them. */
export async function startMoneyStandIns(context: StandInContext) {
  const { app, url, sql, switches } = context;
  const bank = await Bank.open(sql, switches);
  const registry = await openRegistry(context);
  app.use("/gateway/pages", gatewayPages(bank));
  app.use("/gateway", gatewayApi(bank, switches, `${url}/gateway/pages`));
  app.use("/registry", registry.api);

  const ledger = (): Ledger => ({ movements: bank.movements(), registrations: registry.held() });
  return { bank, ledger };
}
