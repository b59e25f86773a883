import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useRuntime } from "@/hooks/use-runtime";
import type { Permission } from "@/lib/push-gateway";

/** What the system allows, read again whenever the user may be returning from its settings. */
export function usePermission(of: "alerts" | "backgroundLocation") {
  const { push, geofences } = useRuntime();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: ["permission", of],
    queryFn: () => (of === "alerts" ? push.permission() : geofences.permission()),
    staleTime: 0,
  });

  const ask = useCallback(async (): Promise<Permission> => {
    const answer = await (of === "alerts" ? push.register() : geofences.requestPermission());
    queryClient.setQueryData(["permission", of], answer);
    return answer;
  }, [of, push, geofences, queryClient]);

  return { permission, ask };
}

/** Asks for leave to show alerts. Call it when their use is plain: right after a payment. */
export function useAskForAlerts(): () => void {
  const { reportError } = useRuntime();
  const { ask } = usePermission("alerts");
  return useCallback(() => void ask().catch(reportError), [ask, reportError]);
}
