import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say `text` as it appears. Unlike a browser, a phone ignores `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
