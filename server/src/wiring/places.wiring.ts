export const places = { classes: {} };
