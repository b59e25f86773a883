export const zones = { classes: {} };
