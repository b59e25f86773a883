import { useEffect } from "react";
import { useMe } from "@/features/auth";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { usePermission } from "../api/permissions";
import { lookAround } from "../lib/arrival-reminder";
import { useArrival } from "../lib/arrival-state";

/** Watches circles for as long as the user wants the arrival reminder and the phone allows it. */
export function useArrivalWatch(): void {
  const runtime = useRuntime();
  const { permission } = usePermission("backgroundLocation");
  const user = useMe().data;
  const isWanted = useSignedIn() && user?.notifyArrival;
  // Undefined while either is unknown, which leaves things as they are.
  const armed = isWanted && permission && permission === "granted";

  useEffect(() => {
    if (armed === undefined) return;
    useArrival.setState({ armed, watched: undefined });
    void (armed ? lookAround(runtime) : runtime.geofences.watch([]).catch(runtime.reportError));
  }, [armed, runtime]);
}
