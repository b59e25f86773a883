export { useAskForAlerts } from "./api/permissions";
export { RemindMeButton } from "./components/remind-me-button";
export { alertsFeature } from "./feature";
export { useAlertTaps } from "./hooks/use-alert-taps";
export { useSessionAlerts } from "./hooks/use-session-alerts";
export { remindOnArrival } from "./lib/arrival-reminder";
