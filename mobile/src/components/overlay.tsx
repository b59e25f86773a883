import { Portal } from "@gorhom/portal";
import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useId, type ReactNode } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { Stack } from "./stack";

const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

export const isOverlayOpen = (): boolean => useOpenOverlays.getState().ids.length > 0;

/**
 * Hides the pages from screen readers while an overlay is open. A view that is only there for layout
 * would be created for the occasion, and the phone would move every page and map into it.
 */
export function UnderOverlays({ children }: { children: ReactNode }) {
  return (
    <Stack gap="none" grow collapsable={false} aria-hidden={useOpenOverlays(isOverlayOpen)}>
      {children}
    </Stack>
  );
}

/** Draws over the whole app, tab bar included. Unlike a native modal, it lets toasts show above. */
export function Overlay({ onBack, children }: { onBack: () => void; children: ReactNode }) {
  const id = useId();
  const navigation = use(NavigationContext);
  const isUnderAnother = useOpenOverlays(({ ids }) => ids.slice(0, -1).includes(id));

  useEffect(() => {
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  useEffect(() => {
    if (Platform.OS !== "android" || isUnderAnother) return;
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => backButton.remove();
  }, [onBack, isUnderAnother]);

  return (
    <Portal>
      {/* The host lists its overlays as they come, so each needs a key to keep its own state. */}
      <NavigationContext key={id} value={navigation}>
        <View
          collapsable={false}
          aria-hidden={isUnderAnother}
          onAccessibilityEscape={onBack}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </NavigationContext>
    </Portal>
  );
}
