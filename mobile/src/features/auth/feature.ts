import { SIGN_IN_LINK_PATH } from "@orloj/common";
import type { Feature } from "@/lib/navigation";
import { SignInGate } from "./components/sign-in-gate";
import { ChangePasswordPage } from "./pages/change-password-page";
import { OpenLinkPage } from "./pages/open-link-page";
import { RequestLinkPage } from "./pages/request-link-page";
import { SignInPage } from "./pages/sign-in-page";

declare module "@/lib/navigation" {
  interface Pages {
    SignIn: undefined;
    RequestLink: { reason: "signIn" | "forgot" | "setPassword" | "confirm"; email: string };
    OpenLink: { token?: string } | undefined;
    ChangePassword: undefined;
  }
}

export const authFeature: Feature = {
  pages: {
    SignIn: SignInPage,
    RequestLink: RequestLinkPage,
    OpenLink: OpenLinkPage,
    ChangePassword: ChangePasswordPage,
  },
  links: { OpenLink: SIGN_IN_LINK_PATH },
  Background: SignInGate,
};
