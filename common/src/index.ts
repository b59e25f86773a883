export * from "./contract";
export * from "./geo";
export * from "./prague-time";
export * from "./routes";
export * from "./text";
export * from "./money";
export * from "./email";

export * from "./accounts";
export * from "./vehicles";
export * from "./cards";
export * from "./zones";
export * from "./sessions";
export * from "./documents";
export * from "./transit";
export * from "./journeys";
export * from "./places";
export * from "./mobility";
