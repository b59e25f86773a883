export * from "./contract";
export * from "./journey";
