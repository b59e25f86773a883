export interface PlaceRoutes {}

export const placeErrors = {};
