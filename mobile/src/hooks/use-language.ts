import type { Locale } from "@orloj/common";
import type { FlatNamespace, TFunction } from "i18next";
import { createContext, use } from "react";
import { rememberingT } from "@/lib/i18n";

export const LanguageContext = createContext<Locale>("en");

/** `t` for what a list repeats. `useTranslation` copies the whole i18next instance for each caller. */
export const useRowTranslation = <Name extends FlatNamespace>(namespace: Name): TFunction<Name> =>
  rememberingT(use(LanguageContext), namespace);
