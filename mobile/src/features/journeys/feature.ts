import type { Feature } from "@/lib/navigation";

export const journeysFeature: Feature = {};
