import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Row, RowGroup } from "@/components/row";
import { usePrefetchInvoices } from "@/features/invoices";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useUserId } from "@/hooks/use-signed-in";
import { AppearanceSettings } from "../components/appearance-settings";
import { GuestCard, UserCard } from "../components/identity-cards";
import { SecurityRows } from "../components/security-rows";
import { SignOutButton } from "../components/sign-out-button";

const PARKING_PAGES = [
  { page: "Vehicles", icon: "car-outline" },
  { page: "Cards", icon: "card-outline" },
  { page: "Invoices", icon: "receipt-outline" },
  { page: "AlertSettings", icon: "notifications-outline" },
] as const;

export function AccountPage() {
  const { t } = useTranslation(["account", "general"]);
  const navigation = useAppNavigation();
  const userId = useUserId();
  const signedIn = userId !== null;
  usePrefetchInvoices();

  return (
    // The key starts the next user at the top, and not where the last one signed out.
    <Page key={userId} title={t("general:tabs.Account")}>
      {signedIn ? <UserCard /> : <GuestCard />}
      {signedIn && (
        <RowGroup>
          {PARKING_PAGES.map(({ page, icon }) => (
            <Row
              key={page}
              icon={icon}
              title={t(`pages.${page}`)}
              onPress={() => navigation.navigate(page)}
            />
          ))}
        </RowGroup>
      )}
      <AppearanceSettings />
      {signedIn && <SecurityRows />}
      <RowGroup title={t("about")}>
        <Row
          icon="information-circle-outline"
          title={t("pages.DataCredits")}
          onPress={() => navigation.navigate("DataCredits")}
        />
      </RowGroup>
      {signedIn && <SignOutButton />}
    </Page>
  );
}
