import { preferenceChanges } from "../../validators/account.validator";
import type { AccountController } from "../controllers/account.controller";
import { route, type Route } from "../route";

export const accountRouter = ({
  accountController,
}: {
  accountController: AccountController;
}): Route[] => [
  route("GET /me", {
    summary: "Show the account",
    signedIn: true,
    handle: accountController.show,
  }),
  route("PATCH /me", {
    summary: "Change the language or the alert settings",
    signedIn: true,
    body: preferenceChanges,
    handle: accountController.update,
  }),
  route("GET /me/export", {
    summary: "Download the user's data as a ZIP archive",
    signedIn: true,
    handle: accountController.export,
  }),
  route("DELETE /me", {
    summary: "Delete the account, all but its tax documents, and show it as it was",
    signedIn: true,
    otherStatuses: { 409: "Parking is running or a refund is owed" },
    handle: accountController.remove,
  }),
];
