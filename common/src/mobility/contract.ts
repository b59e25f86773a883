export interface MobilityRoutes {}

export const mobilityErrors = {};
