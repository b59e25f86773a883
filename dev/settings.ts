export const STAND_IN_KEY = "key-of-the-stand-ins";

export interface Addresses {
  databaseUrl: string;
  apiUrl: string;
  standInsUrl: string;
  /** Where the app runs in a browser. Without it, links open the phone app. */
  webUrl?: string;
}

/** The server's settings, pointed at the stand-ins. */
export const devEnvironment = ({ databaseUrl, apiUrl, standInsUrl, webUrl }: Addresses) => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: apiUrl,
  APP_URL: webUrl && `${webUrl}/`,
  CORS_ORIGINS: webUrl,
  LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
  // Every client of a development server has the same address.
  REQUESTS_PER_MINUTE: "10000000",
  SIGN_INS_PER_HOUR: "1000000",
  JWT_SECRET: "a-secret-for-development-only-0123456789",
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "Orloj <orloj@example.test>",
  GATEWAY_URL: `${standInsUrl}/gateway`,
  GATEWAY_KEY: STAND_IN_KEY,
  REGISTRY_URL: `${standInsUrl}/registry`,
  REGISTRY_KEY: STAND_IN_KEY,
  SELLER_NAME: "Orloj (ukázka) s.r.o.",
  SELLER_ADDRESS: "Ukázková 1, 110 00 Praha 1",
  SELLER_ICO: "12345679",
  SELLER_DIC: "CZ12345679",
});
