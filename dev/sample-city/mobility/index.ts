import type { SampleFiles } from "../sample-files";

export const sampleMobilityFiles = (): SampleFiles => ({});
