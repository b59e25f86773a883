function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set for this build. See mobile/.env.example.`);
  return value;
}

// Expo fills these in as it bundles, and only where each name is written out in full.
export const readPhoneSettings = () => ({
  serverUrl: required("EXPO_PUBLIC_API_URL", process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ""),
  mapboxToken: required("EXPO_PUBLIC_MAPBOX_TOKEN", process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});
