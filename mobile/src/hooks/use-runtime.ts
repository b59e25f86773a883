import { use } from "react";
import { RuntimeContext, type Runtime } from "@/lib/runtime";

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside <App>");
  return runtime;
}
