import type { ReactNode } from "react";
import { OnlineContext } from "@/hooks/use-online";
import { isOnline, useConnection } from "@/lib/connection";

/** A context also reaches what React keeps hidden, where a subscription would miss the change. */
export function ConnectionProvider({ children }: { children: ReactNode }) {
  return <OnlineContext value={useConnection(isOnline)}>{children}</OnlineContext>;
}
