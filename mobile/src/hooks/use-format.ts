import { use } from "react";
import type { Format } from "@/lib/format";
import { LanguageContext } from "./use-language";
import { useRuntime } from "./use-runtime";

export const useFormat = (): Format => useRuntime().formats[use(LanguageContext)];
