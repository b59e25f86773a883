export { authFeature } from "./feature";
export { useMe, useSendLanguage, useUpdatePreferences } from "./api/me";
