export const maskedNumber = (last4: string): string => `••••\u00a0${last4}`;
