import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

/** Where the gateway's and the bank's pages send the browser back to. */
export const gatewayReturnUrl = (): string => createURL("/");

/**
 * Resolves once the page has closed, or on Android once the app is in front again. What the browser
 * reports is left unread, since it may say "cancelled" after a success: ask the server what happened.
 */
export async function openGatewayPage(url: string): Promise<void> {
  await openAuthSessionAsync(url, gatewayReturnUrl(), {
    // Nobody signs in there, so iOS needn't ask about sharing Safari's cookies.
    preferEphemeralSession: true,
  });
}

/** A web browser blocks a pop-up that opens long after the tap. A fresh tap gets it through. */
export const isBlockedPopUp = (error: unknown): boolean =>
  error instanceof Error && "code" in error && error.code === "ERR_WEB_BROWSER_BLOCKED";
