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
];
