// Hermes lacks Intl.PluralRules, without which Czech plurals come out wrong.
import "intl-pluralrules";
import type { Locale } from "@orloj/common";
import { createInstance, type FlatNamespace, type TFunction } from "i18next";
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

type Translate = (key: string, values?: object) => string;
const translators = new Map<string, Translate>();

/** A `t` that looks each plain text up only once. */
export function rememberingT<Name extends FlatNamespace>(language: Locale, namespace: Name) {
  const id = `${language}:${namespace}`;
  if (!translators.has(id)) {
    const t = i18n.getFixedT(language, namespace) as unknown as Translate;
    const texts: Record<string, string> = {};
    translators.set(id, (key, values) => (values ? t(key, values) : (texts[key] ??= t(key))));
  }
  return translators.get(id) as unknown as TFunction<Name>;
}
