import {
  credentials,
  heldToken,
  passwordChange,
  registration,
} from "../../validators/account.validator";
import type { AuthController } from "../controllers/auth.controller";
import { route, type Route } from "../route";

export const authRouter = ({ authController }: { authController: AuthController }): Route[] => [
  route("POST /auth/register", {
    summary: "Create an account and sign in to it",
    status: 201,
    otherStatuses: { 409: "The address already has an account" },
    body: registration,
    handle: authController.register,
  }),
  route("POST /auth/login", {
    summary: "Sign in with a password",
    otherStatuses: { 401: "The address or password is wrong", 429: "Too many tries" },
    body: credentials,
    handle: authController.logIn,
  }),
  route("POST /auth/refresh", {
    summary: "Exchange a refresh token for new tokens",
    otherStatuses: { 401: "The sign-in has ended" },
    body: heldToken,
    handle: authController.refresh,
  }),
  route("POST /auth/logout", {
    summary: "End the sign-in that a refresh token belongs to",
    body: heldToken,
    handle: authController.logOut,
  }),
  route("PUT /me/password", {
    summary: "Change the password, which ends every other sign-in",
    signedIn: true,
    body: passwordChange,
    handle: authController.changePassword,
  }),
];
