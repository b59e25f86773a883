export const mobility = { classes: {} };
