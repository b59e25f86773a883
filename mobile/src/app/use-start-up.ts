import Ionicons from "@expo/vector-icons/Ionicons";
import type { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useIdentity } from "@/lib/identity";
import { PERSONAL, restoreKeptQueries } from "@/lib/query-cache";
import type { Runtime } from "@/lib/runtime";
import { forgetPersonalState, storedStateRestored } from "@/lib/stored-state";
import { watchConnection } from "./watch-connection";

/** Reads what the phone has stored, and tells when the app can show. It never waits for the network. */
export function useStartUp(
  { api, tokens, files, reportError }: Runtime,
  queryClient: QueryClient,
): boolean {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    const steps = [
      storedStateRestored().then(() => tokens.restore()),
      restoreKeptQueries(queryClient),
      Ionicons.loadFont(),
    ];
    const forgetUser = () => {
      queryClient.removeQueries({ queryKey: [PERSONAL] });
      queryClient.getMutationCache().clear();
    };
    void Promise.all(steps.map((step) => step.catch(reportError))).then(() => {
      // The app may have been closed before a sign-out reached the stored cache.
      if (!useIdentity.getState().userId) forgetUser();
      setReady(true);
    });

    return useIdentity.subscribe(({ userId }, before) => {
      if (before.userId === null || before.userId === userId) return;
      forgetUser();
      forgetPersonalState();
      files.forgetAll();
    });
  }, [tokens, files, queryClient, reportError]);

  useEffect(() => watchConnection(api), [api]);

  return isReady;
}
