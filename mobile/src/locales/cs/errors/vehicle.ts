export const vehicleErrors = {};
