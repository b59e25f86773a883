import type { MapEngine } from "@/lib/map/map-engine";

export const createBrowserMap = (_basemapUrl: string): MapEngine => ({});
