import type { SampleFiles } from "../sample-files";

export const samplePlaceFiles = (): SampleFiles => ({});
