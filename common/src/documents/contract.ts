export interface DocumentRoutes {}

export const documentErrors = {};
