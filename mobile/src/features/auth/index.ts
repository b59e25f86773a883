export { authFeature } from "./feature";
export { useMe, useUpdatePreferences } from "./api/me";
