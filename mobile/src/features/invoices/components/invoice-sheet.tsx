import type { Invoice } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { FactGrid, type Fact } from "@/components/fact-grid";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { maskedNumber } from "@/features/cards";
import { useFormat } from "@/hooks/use-format";
import { useOpenInvoice, useResendInvoice } from "../api/invoices";
import { InvoiceIcon } from "./invoice-icon";

export function InvoiceSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation("invoices");
  const format = useFormat();
  const open = useOpenInvoice(invoice.id);
  const resend = useResendInvoice(invoice.id);
  const { email, sentAt, resendTo, vatMinor, originalNumber } = invoice;

  const facts: Fact[] = [
    {
      label: t(`amount.${invoice.kind}`),
      value: format.money(invoice.amountMinor),
      note: vatMinor > 0 ? t("withVat", { vat: format.money(vatMinor) }) : t("noVat"),
    },
    {
      label: t("issued"),
      value: format.date(invoice.issuedAt),
      note: format.clockTime(invoice.issuedAt),
    },
    { label: t("parking"), value: invoice.plate, note: invoice.zoneCode },
    { label: t("card"), value: maskedNumber(invoice.cardLast4) },
  ];
  if (originalNumber) facts.push({ label: t("corrects"), value: originalNumber });

  return (
    <Sheet
      title={t(`kind.${invoice.kind}`)}
      subtitle={invoice.number}
      leading={<InvoiceIcon kind={invoice.kind} />}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="document-text-outline"
            label={t("openPdf")}
            busy={open.isPending}
            onPress={() => open.mutate()}
          />
          <Button
            variant="secondary"
            icon="mail-outline"
            label={t("resend")}
            busy={resend.isPending}
            onPress={() => resend.mutate()}
          />
        </>
      }
    >
      <FactGrid facts={facts} />
      {sentAt ? (
        <Banner tone="success" icon="checkmark-circle-outline" message={t("sent", { email })} />
      ) : (
        <Banner icon="time-outline" message={t("unsent", { email })} />
      )}
      {resendTo !== email && (
        <Text variant="caption" colour="muted">
          {t("resendGoesTo", { email: resendTo })}
        </Text>
      )}
    </Sheet>
  );
}
