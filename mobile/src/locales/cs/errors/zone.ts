export const zoneErrors = {};
