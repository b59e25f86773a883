import { useMemo } from "react";
import { useAppearance } from "@/lib/appearance";
import { createFormat, type Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { useRuntime } from "./use-runtime";

export function useFormat(): Format {
  const { clock } = useRuntime();
  const language = useAppearance((appearance) => appearance.language);
  return useMemo(() => createFormat(language, i18n.getFixedT(language), clock), [language, clock]);
}
