import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { space } from "@/constants/metrics";
import { useIsCramped } from "@/hooks/use-cramped";

/** The cards at the map's foot. They scroll only with large text, as scrolling clips their shadows. */
export function CardPile({ style, children }: { style: ViewStyle; children: ReactNode }) {
  return useIsCramped() ? (
    <ScrollView style={styles.scroller} contentContainerStyle={[styles.pile, style]}>
      {children}
    </ScrollView>
  ) : (
    <View style={[styles.pile, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({ pile: { gap: space.sm }, scroller: { flexGrow: 0 } });
