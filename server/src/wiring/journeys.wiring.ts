export const journeys = { classes: {} };
