export * from "./contract";
export * from "./plate";
