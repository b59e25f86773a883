import type { Locale } from "@orloj/common";
import type { FlatNamespace, TFunction } from "i18next";
import { createContext, use, useMemo } from "react";
import { i18n } from "@/lib/i18n";

export const LanguageContext = createContext<Locale>("en");

/** `t` for what a list repeats. `useTranslation` copies the whole i18next instance for each caller. */
export function useRowTranslation<Name extends FlatNamespace>(namespace: Name): TFunction<Name> {
  const language = use(LanguageContext);
  return useMemo(() => i18n.getFixedT(language, namespace), [language, namespace]);
}
