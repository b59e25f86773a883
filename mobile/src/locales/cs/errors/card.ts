export const cardErrors = {};
