export const mobility = {};
