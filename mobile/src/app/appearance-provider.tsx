import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { LanguageContext } from "@/hooks/use-language";
import { SchemeContext } from "@/hooks/use-theme";
import { useAppearance } from "@/lib/appearance";

/** Every text and icon asks for these, and a context spares each a subscription of its own. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { theme, language } = useAppearance();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <SchemeContext value={theme === "system" ? systemScheme : theme}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </SchemeContext>
  );
}
