export const cards = { classes: {} };
