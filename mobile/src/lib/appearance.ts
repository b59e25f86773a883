import type { Locale } from "@orloj/common";
import { getLocales } from "expo-localization";
import type { Scheme } from "@/constants/palette";
import { createStoredState } from "./stored-state";

export interface Appearance {
  theme: Scheme | "system";
  language: Locale;
}

const readsCzech = ["cs", "sk"].includes(getLocales()[0].languageCode ?? "");

export const useAppearance = createStoredState<Appearance>("appearance", {
  theme: "system",
  language: readsCzech ? "cs" : "en",
});
