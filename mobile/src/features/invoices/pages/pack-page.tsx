import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { useCardMonths } from "../api/packs";
import { PackChooser } from "../components/pack-chooser";

export function PackPage() {
  const { t } = useTranslation("invoices");
  const query = useCardMonths();
  return (
    <Page title={t("pack.title")}>
      <SavedAge query={query} />
      <QueryView query={query}>{(cardMonths) => <PackChooser cardMonths={cardMonths} />}</QueryView>
    </Page>
  );
}
