import type { StandInContext } from "../stand-in";

export interface Ledger {
  movements: { key: string; type: "charge" | "refund"; amountMinor: number }[];
  registrations: { plate: string; zoneCode: string; from: string; until: string }[];
}

export function startMoneyStandIns(_context: StandInContext): Promise<{ ledger: () => Ledger }> {
  return Promise.resolve({ ledger: () => ({ movements: [], registrations: [] }) });
}
