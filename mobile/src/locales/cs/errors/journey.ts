export const journeyErrors = {};
