export const sessions = { classes: {} };
