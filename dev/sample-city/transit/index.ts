import type { SampleFiles } from "../sample-files";

export const sampleTransitFiles = (): SampleFiles => ({});
