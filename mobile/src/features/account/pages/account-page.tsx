import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Skeleton } from "@/components/skeleton";

export function AccountPage() {
  const { t } = useTranslation();
  return (
    <Page title={t("tabs.Account")}>
      <Skeleton />
    </Page>
  );
}
