export interface SessionRoutes {}

export const sessionErrors = {};
