import type { Payment } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/badge";
import { Row, RowGroup } from "@/components/row";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { maskedNumber } from "@/features/cards";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";

export function SessionPayments({ payments }: { payments: Payment[] }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const isCramped = useIsCramped();
  return (
    <RowGroup title={t("payments.title")}>
      {payments.map(({ id, type, status, minutes = 0, amountMinor, createdAt, cardLast4 }) => (
        <Row
          key={id}
          title={t(`payments.${type}`, { duration: format.duration(minutes) })}
          subtitle={format.time(createdAt) + (cardLast4 ? ` · ${maskedNumber(cardLast4)}` : "")}
          style={isCramped && styles.wrapping}
          trailing={
            <Stack gap="xs" style={isCramped ? styles.amountBelow : styles.amount}>
              <Text variant="strong" colour={status === "succeeded" ? "text" : "muted"} tabular>
                {(type === "refund" ? "−" : "") + format.money(amountMinor)}
              </Text>
              {status !== "succeeded" && (
                <Badge
                  label={t(`payments.${status}`)}
                  tone={status === "pending" ? "warning" : "danger"}
                />
              )}
            </Stack>
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: "flex-end" },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  amountBelow: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
