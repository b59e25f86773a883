import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAppearance } from "@/lib/appearance";
import { createFormat, type Format } from "@/lib/format";
import { useRuntime } from "./use-runtime";

export function useFormat(): Format {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const language = useAppearance((appearance) => appearance.language);
  return useMemo(() => createFormat(language, t, clock), [language, t, clock]);
}
