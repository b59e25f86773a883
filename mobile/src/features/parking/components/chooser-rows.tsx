import type { PaymentCard, Vehicle } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NumberPlate } from "@/components/number-plate";
import { Row, type RowProps } from "@/components/row";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { CardIcon, maskedNumber } from "@/features/cards";
import type { Chooser } from "../hooks/use-chooser";
import { ChoiceSheet } from "./choice-sheet";

interface Props<Item> {
  chooser: Chooser<Item>;
  disabled: boolean;
}

export function VehicleRow(props: Props<Vehicle>) {
  return (
    <ChooserRow
      subject="vehicle"
      rowOf={({ plate, description }) => ({
        title: (
          <Inline wrap>
            <NumberPlate plate={plate} />
            {description ? <Text>{description}</Text> : null}
          </Inline>
        ),
      })}
      {...props}
    />
  );
}

export function CardRow({ amountMinor, ...props }: Props<PaymentCard> & { amountMinor: number }) {
  const { t } = useTranslation("parking");
  if (amountMinor === 0) {
    return (
      <Row icon="checkmark" tone="success" title={t("card.free")} subtitle={t("card.freeHint")} />
    );
  }
  return (
    <ChooserRow
      subject="card"
      rowOf={(card) => ({
        leading: <CardIcon card={card} />,
        title: card.label,
        subtitle: `${maskedNumber(card.last4)} · ${t(`card.${card.purpose}`)}`,
      })}
      {...props}
    />
  );
}

function ChooserRow<Item extends { id: string }>({
  subject,
  chooser: { items = [], chosen, choose, add },
  rowOf,
  disabled,
}: Props<Item> & { subject: "vehicle" | "card"; rowOf: (item: Item) => RowProps }) {
  const { t } = useTranslation("parking");
  const [isChoosing, setChoosing] = useState(false);
  const addLabel = t(`${subject}.add`);
  if (!chosen)
    return (
      <Row
        icon="add"
        title={addLabel}
        subtitle={t(`${subject}.addHint`)}
        disabled={disabled}
        onPress={add}
      />
    );
  return (
    <>
      <Row
        accessibilityHint={t(`${subject}.choose`)}
        disabled={disabled}
        onPress={() => setChoosing(true)}
        {...rowOf(chosen)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t(`${subject}.choose`)}
          options={items.map((item) => ({ id: item.id, row: rowOf(item) }))}
          chosenId={chosen.id}
          onChoose={choose}
          other={{ label: addLabel, icon: "add", onPress: add }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
