export * from "./contract";
export * from "./paid-hours";
export * from "./price";
export * from "./stay";
export * from "./zone-code";
export * from "./zone-shape";
