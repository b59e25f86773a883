import { startTransition, useEffect, useState } from "react";
import { afterPaint } from "@/lib/after-paint";

/** False in the caller's first frame, which then needn't wait for what is slow or out of view. */
export function useHasPainted(): boolean {
  const [hasPainted, setPainted] = useState(false);
  // As a transition, the rest gives way to the next touch.
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return hasPainted;
}
