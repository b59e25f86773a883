import type { SampleFiles } from "../sample-files";

export const sampleParkingFiles = (): SampleFiles => ({});
