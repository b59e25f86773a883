/** File contents by their path in a city's folder. */
export type SampleFiles = Record<string, string | Uint8Array>;
