import { packTotals, pragueInstant, type CalendarMonth, type CardMonth } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Chip, ChipRow } from "@/components/chip";
import { RadioRow } from "@/components/choice-rows";
import { RowGroup } from "@/components/row";
import { Section } from "@/components/section";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { maskedNumber } from "@/features/cards";
import { useFormat } from "@/hooks/use-format";
import { NoInvoices } from "./no-invoices";
import { PackActions } from "./pack-actions";

/** Offers only the months and cards that have documents, deleted cards among them. */
export function PackChooser({ cardMonths }: { cardMonths: CardMonth[] }) {
  const { t } = useTranslation("invoices");
  const format = useFormat();
  const [pickedMonth, pickMonth] = useState<CalendarMonth>();
  const [pickedCardId, pickCard] = useState<string>();
  const monthName = (month: CalendarMonth) => format.month(pragueInstant(`${month}-01`));

  const months = [...new Set(cardMonths.map((card) => card.month))];
  const month = pickedMonth ?? months[0];
  if (!month) return <NoInvoices />;

  const used = cardMonths.filter((card) => card.month === month);
  const picked = used.find((card) => card.cardId === pickedCardId);
  const cards = picked ? [picked] : used;
  const { documents, totalMinor } = packTotals(cards);

  return (
    <>
      <Section title={t("pack.month")}>
        <ChipRow>
          {months.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={monthName(option)}
              chosen={option === month}
              onPress={() => pickMonth(option)}
            />
          ))}
        </ChipRow>
      </Section>
      <RowGroup title={t("card")} role="radiogroup">
        {used.length > 1 && (
          <RadioRow
            title={t("pack.allCards")}
            chosen={!picked}
            onPress={() => pickCard(undefined)}
          />
        )}
        {used.map((card) => (
          <RadioRow
            key={card.cardId}
            title={card.label}
            subtitle={`${maskedNumber(card.last4)} · ${format.money(card.totalMinor)}`}
            chosen={card === picked || used.length === 1}
            onPress={() => pickCard(card.cardId)}
          />
        ))}
      </RowGroup>
      <Card lead>
        <Stack gap="xs">
          <Text variant="overline" colour="muted">
            {monthName(month)} · {t("pack.documents", { count: documents })}
          </Text>
          <Text variant="figure" tabular>
            {format.money(totalMinor)}
          </Text>
          <Text variant="caption" colour="muted">
            {t("pack.contents")}
          </Text>
        </Stack>
        <PackActions choice={{ month, cardId: picked?.cardId }} cards={cards} />
      </Card>
    </>
  );
}
