import { useEffect, useEffectEvent } from "react";
import { useOnline } from "@/hooks/use-online";
import { useRuntime } from "@/hooks/use-runtime";
import { onForeground } from "@/lib/on-foreground";
import { useShowSavedCard } from "../api/cards";
import { finishEntry, openEntryIds } from "../api/entries";

/**
 * Collects a card that was entered after its form had stopped waiting. On Android any return to the
 * app ends that wait, while the gateway's page stays open in a task of its own.
 */
export function useLateCards(): void {
  const { api } = useRuntime();
  const isOnline = useOnline();
  const showSaved = useShowSavedCard();

  const collect = useEffectEvent(() => {
    // Mostly the page was simply closed, and the form has said so already.
    for (const id of openEntryIds()) finishEntry(api, id).then(showSaved, () => undefined);
  });

  useEffect(() => {
    if (!isOnline) return;
    collect();
    return onForeground(() => collect());
  }, [isOnline]);
}
