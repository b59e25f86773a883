import { useCallback } from "react";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** Closes every page above the tabs, and shows the Map. */
export function useGoToMap(): () => void {
  const navigation = useAppNavigation();
  return useCallback(() => navigation.popTo("Tabs", { screen: "Map" }), [navigation]);
}
