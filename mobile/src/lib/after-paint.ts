/** Runs `work` once the next frame has been drawn: a timer that is set during a frame fires after it. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
