export const transitErrors = {};
