import { AppState } from "react-native";

/** Calls the listener whenever the app comes to the front, until the returned function is called. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}
