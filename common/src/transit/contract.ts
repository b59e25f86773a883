export interface TransitRoutes {}

export const transitErrors = {};
