import type { Instant, Locale } from "../contract";

export const EXPIRY_LEADS_MIN = [5, 10, 15] as const;

export interface Preferences {
  locale: Locale;
  notifyExpiry: boolean;
  expiryLeadMin: (typeof EXPIRY_LEADS_MIN)[number];
  notifyEnded: boolean;
  notifyArrival: boolean;
}

export interface User extends Preferences {
  id: string;
  email: string;
  createdAt: Instant;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface Registration extends Credentials {
  locale?: Locale;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignIn extends Tokens {
  user: User;
}

export interface AccountRoutes {
  "POST /auth/register": { body: Registration; response: SignIn };
  "POST /auth/refresh": { body: { refreshToken: string }; response: SignIn };
  "GET /me": { signedIn: true; response: User };
  "PATCH /me": { signedIn: true; body: Partial<Preferences>; response: User };
}

export const accountErrors = {};
