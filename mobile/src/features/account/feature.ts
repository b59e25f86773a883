import type { Feature } from "@/lib/navigation";

export const accountFeature: Feature = {};
