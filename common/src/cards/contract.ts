export interface CardRoutes {}

export const cardErrors = {};
