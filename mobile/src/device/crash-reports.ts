import * as Sentry from "@sentry/react-native";

/** Starts Sentry, if there is a DSN, and returns how to report an error. A failure to send is silent. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs quote addresses and button labels, which hold positions and plates.
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
    });
  }
  return (error) => void Sentry.captureException(error);
}
