import { AppState } from "react-native";

/** Runs `work` once the next frame has been drawn. In the background none is, so it doesn't wait there. */
export function afterPaint(work: () => void): void {
  if (AppState.currentState === "background") return work();
  let hasRun = false;
  const leaving = AppState.addEventListener("change", run);
  // A timer that is set during a frame fires after it.
  requestAnimationFrame(() => setTimeout(run));

  function run() {
    if (hasRun) return;
    hasRun = true;
    leaving.remove();
    work();
  }
}
