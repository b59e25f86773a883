import type { FileContent, Instant, Locale } from "../contract";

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
  /** False for someone who signs in only by e-mail link. */
  hasPassword: boolean;
  /** A link that was sent to the address has been used. */
  emailProven: boolean;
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

export const LINK_PURPOSES = ["signIn", "resetPassword"] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

/** The path under which the app opens a mailed link, with `token` in the query. */
export const SIGN_IN_LINK_PATH = "link";

export interface LinkRequest {
  email: string;
  purpose?: LinkPurpose;
  /** The language of the e-mail, for an address that has no account yet. */
  locale?: Locale;
}

export interface OpenedLink {
  token: string;
  /** The sign-in that this device already holds, if any. */
  refreshToken?: string;
}

export interface LinkPreview {
  email: string;
  purpose: LinkPurpose;
  /** Without one, using the link creates it. */
  hasAccount: boolean;
  /** Someone registered this address with a password, and has never shown that it is theirs. */
  asksForPassword: boolean;
}

export interface LinkRedemption extends OpenedLink {
  password?: string;
  /** Enters without the password that was asked for, which drops it with all sign-ins and cards. */
  withoutPassword?: boolean;
  newPassword?: string;
}

export interface PasswordChange {
  password: string;
  newPassword: string;
}

export interface AccountRoutes {
  "POST /auth/register": { body: Registration; response: SignIn };
  "POST /auth/login": { body: Credentials; response: SignIn };
  "POST /auth/refresh": { body: { refreshToken: string }; response: SignIn };
  "POST /auth/logout": { body: { refreshToken: string }; response: undefined };
  "POST /auth/link": { body: LinkRequest; response: undefined };
  "GET /auth/link": { query: { token?: string; lang?: string }; response: FileContent };
  "POST /auth/link/preview": { body: OpenedLink; response: LinkPreview };
  "POST /auth/link/redeem": { body: LinkRedemption; response: SignIn };
  "GET /me": { signedIn: true; response: User };
  "PATCH /me": { signedIn: true; body: Partial<Preferences>; response: User };
  "DELETE /me": { signedIn: true; response: User };
  "PUT /me/password": { signedIn: true; body: PasswordChange; response: undefined };
  "GET /me/export": { signedIn: true; response: FileContent };
}

export const accountErrors = {
  EMAIL_INVALID: "Enter an e-mail address such as name@example.com.",
  EMAIL_TAKEN: "This e-mail already has an account. Sign in, or ask for an e-mail link.",
  PASSWORD_TOO_SHORT: "Use at least 8 characters.",
  PASSWORD_TOO_LONG: "Use at most 72 characters. An accented letter counts as two.",
  WRONG_CREDENTIALS: "The e-mail or password is wrong.",
  WRONG_PASSWORD: "That password is wrong.",
  TOO_MANY_GUESSES: "Too many wrong passwords. Wait a while, or use an e-mail link.",
  LINK_EXPIRED: "This link has expired or was already used. Ask for a new one.",
  PASSWORD_NEEDED: "Enter this account's password, or continue without it.",
  ACCOUNT_IN_USE: "You can delete your account once your parking has ended and refunds are paid.",
};
