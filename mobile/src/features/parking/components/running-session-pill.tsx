export function RunningSessionPill() {
  return null;
}
