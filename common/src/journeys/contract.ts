export interface JourneyRoutes {}

export const journeyErrors = {};
