import type { Invoice } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { MonthList } from "@/components/month-list";
import { Page } from "@/components/page";
import { SavedAge } from "@/components/saved-age";
import type { PageProps } from "@/lib/navigation";
import { useInvoices } from "../api/invoices";
import { InvoiceRow } from "../components/invoice-row";
import { InvoiceSheet } from "../components/invoice-sheet";
import { NoInvoices } from "../components/no-invoices";

const dateOf = ({ issuedAt }: Invoice) => issuedAt;

export function InvoicesPage({ navigation, route }: PageProps<"Invoices">) {
  const { t } = useTranslation("invoices");
  const sessionId = route.params?.sessionId;
  const query = useInvoices(sessionId);
  const [openId, setOpenId] = useState<string>();
  const open = query.data?.find(({ id }) => id === openId);
  const hasInvoices = Boolean(query.data?.length);

  const packButton = (
    <Button
      variant="secondary"
      icon="archive-outline"
      label={t("pack.title")}
      onPress={() => navigation.navigate("InvoicePack")}
    />
  );

  return (
    <Page
      title={t(sessionId ? "ofSession" : "title")}
      unscrolled
      footer={hasInvoices && !sessionId && packButton}
    >
      <MonthList
        query={query}
        dateOf={dateOf}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} onOpen={setOpenId} />}
        header={<SavedAge query={query} />}
        whenEmpty={<NoInvoices />}
      />
      {open && <InvoiceSheet invoice={open} onClose={() => setOpenId(undefined)} />}
    </Page>
  );
}
