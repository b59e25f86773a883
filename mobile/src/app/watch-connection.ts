import { SECOND_MS } from "@orloj/common";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { Api } from "@/lib/api/api";
import { isOnline, useConnection } from "@/lib/connection";

const PROBE_EVERY_MS = 3 * SECOND_MS;

/** Follows the network, the server and the foreground, so that stale queries refetch on return. */
export function watchConnection(api: Api): () => void {
  function probe() {
    const { hasNetwork, serverAnswers } = useConnection.getState();
    // The transport notes whether an answer came, which is all that is wanted here.
    if (hasNetwork && !serverAnswers && focusManager.isFocused()) {
      api.call("GET /health/ready", {}).catch(() => undefined);
    }
  }

  function noteNetwork({ isConnected }: NetworkState) {
    useConnection.setState({ hasNetwork: isConnected !== false });
    probe();
  }

  void getNetworkStateAsync().then(noteNetwork);
  const network = addNetworkStateListener(noteNetwork);
  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") void getNetworkStateAsync().then(noteNetwork);
  });
  const stopTellingQueries = useConnection.subscribe((connection) =>
    onlineManager.setOnline(isOnline(connection)),
  );
  const timer = setInterval(probe, PROBE_EVERY_MS);

  return () => {
    network.remove();
    foreground.remove();
    stopTellingQueries();
    clearInterval(timer);
  };
}
