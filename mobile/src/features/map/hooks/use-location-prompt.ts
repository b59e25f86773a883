import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useLocationAccess } from "@/hooks/use-position";
import { useIdentity } from "@/lib/identity";
import { askForLocation } from "@/lib/position";
import { createStoredState } from "@/lib/stored-state";

const useBanner = createStoredState("location-banner", { isDismissed: false });

/** Asks for the location once the map is seen, and tells what stands in the way of having it. */
export function useLocationPrompt() {
  const access = useLocationAccess();
  // For a newcomer the map is in front for a moment, before the sign-in page covers it.
  const isPastSignIn = useIdentity(({ userId, isGuest }) => userId !== null || isGuest);
  const { isDismissed } = useBanner();

  useFocusEffect(
    useCallback(() => {
      if (access === "unasked" && isPastSignIn) void askForLocation();
    }, [access, isPastSignIn]),
  );

  return {
    obstacle: !isDismissed && (access === "denied" || access === "off") ? access : undefined,
    dismiss: () => void useBanner.setState({ isDismissed: true }),
    askAgain: () => {
      useBanner.setState({ isDismissed: false });
      if (access !== "granted") void askForLocation();
    },
  };
}
