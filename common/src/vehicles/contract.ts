export interface VehicleRoutes {}

export const vehicleErrors = {};
