export const placeErrors = {};
