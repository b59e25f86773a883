import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Skeleton } from "@/components/skeleton";

export function TransportPage() {
  const { t } = useTranslation();
  return (
    <Page title={t("tabs.Transport")}>
      <Skeleton />
    </Page>
  );
}
