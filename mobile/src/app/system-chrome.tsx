import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { palettes } from "@/constants/palette";
import { useScheme } from "@/hooks/use-theme";

/** Matches the status bar, and the window behind the pages, to the theme. */
export function SystemChrome() {
  const scheme = useScheme();
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].ground), [scheme]);
  return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
