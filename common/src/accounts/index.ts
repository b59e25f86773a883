export * from "./contract";
export * from "./credentials";
