import { InvalidInput } from "../error/app.error";

/** Where a gateway's page may send the browser: into the app, and nowhere else. */
export function returnAddress(appUrl: string, wanted: string | undefined): string {
  if (wanted === undefined) return appUrl;
  // Without the slash, https://app.example would also cover https://app.example.org.
  const root = appUrl.endsWith("/") ? appUrl : `${appUrl}/`;
  const address = URL.canParse(wanted) ? new URL(wanted).href : "";
  if (`${address}/`.startsWith(root)) return address;
  throw new InvalidInput("INVALID_INPUT", {
    message: `"returnUrl" must be an address under ${root}`,
    field: "returnUrl",
  });
}
