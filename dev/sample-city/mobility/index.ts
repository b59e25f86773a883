import type { SampleFiles } from "../sample-files";
import { sampleChargerFiles } from "./chargers";
import { sampleBikeFiles, sampleCarFiles } from "./shared-vehicles";

export const sampleMobilityFiles = (): SampleFiles => ({
  ...sampleBikeFiles(),
  ...sampleCarFiles(),
  ...sampleChargerFiles(),
});
