import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/empty-state";

export function NoInvoices() {
  const { t } = useTranslation("invoices");
  return <EmptyState icon="receipt-outline" title={t("empty")} hint={t("emptyHint")} />;
}
