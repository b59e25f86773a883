import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabName = "Map" | "Parking" | "Transport" | "Account";
export type TabParams = Record<TabName, undefined>;

/** The pages of the stack with their parameters. Each feature adds its own in its `feature.ts`. */
export interface Pages {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = Pick<Pages, keyof Pages>;
export type PageProps<Name extends keyof Pages> = NativeStackScreenProps<StackParams, Name>;

/** What a feature adds to the app. */
export interface Feature {
  pages?: { [Name in keyof Pages]?: ComponentType<PageProps<Name>> };
  /** The path under which a deep link opens a page. */
  links?: Partial<Record<keyof Pages, string>>;
  /** Mounted once for as long as the app runs, whichever page is in front. */
  Background?: ComponentType;
}
