import type { Invoice } from "@orloj/common";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { InvoiceIcon } from "./invoice-icon";

interface Props {
  invoice: Invoice;
  onOpen: (id: string) => void;
}

export const InvoiceRow = memo(function InvoiceRow({ invoice, onOpen }: Props) {
  const t = useRowTranslation("invoices");
  const format = useFormat();
  const isRefund = invoice.kind === "creditNote";
  return (
    <Card onPress={() => onOpen(invoice.id)} style={styles.row}>
      <InvoiceIcon kind={invoice.kind} />
      <Stack gap="none" grow>
        <Inline spread wrap style={styles.line}>
          <Text variant="strong">{t(`kind.${invoice.kind}`)}</Text>
          <Text variant="strong" colour={isRefund ? "success" : "text"} tabular>
            {(isRefund ? "−" : "") + format.money(invoice.amountMinor)}
          </Text>
        </Inline>
        <Text variant="caption" colour="soft" numberOfLines={2}>
          {invoice.plate} · {invoice.zoneCode}
        </Text>
        <Inline spread wrap style={styles.line}>
          <Text variant="caption" colour="muted" tabular>
            {invoice.number}
          </Text>
          <Text variant="caption" colour="muted">
            {format.date(invoice.issuedAt)}
          </Text>
        </Inline>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: space.md, marginBottom: space.sm },
  line: { rowGap: 0 },
});
