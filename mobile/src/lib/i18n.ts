// Hermes lacks Intl.PluralRules, without which Czech plurals come out wrong.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { cs } from "@/locales/cs";
import { en } from "@/locales/en";
import { useAppearance } from "./appearance";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "general";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { cs, en },
  lng: useAppearance.getState().language,
  defaultNS: "general",
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: { escapeValue: false },
});

useAppearance.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
