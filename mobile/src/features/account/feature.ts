import type { Feature } from "@/lib/navigation";
import { LanguageSync } from "./components/language-sync";
import { DeleteAccountPage } from "./pages/delete-account-page";

declare module "@/lib/navigation" {
  interface Pages {
    DeleteAccount: undefined;
  }
}

export const accountFeature: Feature = {
  pages: { DeleteAccount: DeleteAccountPage },
  Background: LanguageSync,
};
