export const vehicles = { classes: {} };
