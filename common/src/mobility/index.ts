export * from "./availability";
export * from "./contract";
