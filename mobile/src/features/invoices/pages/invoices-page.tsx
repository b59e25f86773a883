import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import type { PageProps } from "@/lib/navigation";
import { useInvoices } from "../api/invoices";
import { InvoiceList } from "../components/invoice-list";
import { InvoiceSheet } from "../components/invoice-sheet";
import { NoInvoices } from "../components/no-invoices";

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
      unscrolled={hasInvoices}
      footer={hasInvoices && !sessionId && packButton}
    >
      <QueryView query={query} skeletonRows={5}>
        {(invoices) =>
          hasInvoices ? (
            <InvoiceList invoices={invoices} query={query} onOpen={setOpenId} />
          ) : (
            <NoInvoices />
          )
        }
      </QueryView>
      {open && <InvoiceSheet invoice={open} onClose={() => setOpenId(undefined)} />}
    </Page>
  );
}
