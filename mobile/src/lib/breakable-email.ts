/** Lets a long address wrap before its "@", and not in the middle of a word. */
export const breakableEmail = (email: string): string => email.replace("@", "\u200b@");
