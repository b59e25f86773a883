import { use, useMemo } from "react";
import { createFormat, type Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { LanguageContext } from "./use-language";
import { useRuntime } from "./use-runtime";

export function useFormat(): Format {
  const { clock } = useRuntime();
  const language = use(LanguageContext);
  return useMemo(() => createFormat(language, i18n.getFixedT(language), clock), [language, clock]);
}
