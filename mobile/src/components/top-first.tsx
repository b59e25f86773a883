import { Children, type ReactNode } from "react";
import { useHasPainted } from "@/hooks/use-has-painted";

/** Shows the first `inView` of its children at once, and those below them a moment later. */
export function TopFirst({ inView, children }: { inView: number; children: ReactNode }) {
  return Children.toArray(children).slice(0, useHasPainted() ? undefined : inView);
}
