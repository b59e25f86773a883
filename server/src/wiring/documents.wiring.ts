export const documents = { classes: {} };
