import { Portal } from "@gorhom/portal";
import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useId, type ReactNode } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { create } from "zustand";

const useOpenOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whatever lies under an overlay is hidden from screen readers. */
export const useIsCovered = (): boolean => useOpenOverlays(({ ids }) => ids.length > 0);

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
      <NavigationContext value={navigation}>
        <View aria-hidden={isUnderAnother} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </NavigationContext>
    </Portal>
  );
}
