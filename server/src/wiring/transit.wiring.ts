export const transit = { classes: {} };
