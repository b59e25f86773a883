export interface ZoneRoutes {}

export const zoneErrors = {};
