import type { PaymentCard } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { breakableEmail } from "@/lib/breakable-email";
import { maskedNumber } from "../lib/masked-number";
import { CardIcon } from "./card-icon";

export function CardSummary({ card, onPress }: { card: PaymentCard; onPress: () => void }) {
  const { t } = useTranslation("cards");
  return (
    <Card onPress={onPress}>
      <Inline gap="md">
        <CardIcon card={card} />
        <Stack gap="none" grow>
          <Text variant="strong">{card.label}</Text>
          <Text variant="caption" colour="muted" tabular>
            {maskedNumber(card.last4)} · {t(`purpose.${card.purpose}`)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} colour="muted" />
      </Inline>
      <Stack gap="xs">
        <Detail icon="mail-outline" text={breakableEmail(card.invoiceEmail)} />
        {card.company && <Detail icon="business-outline" text={card.company.name} />}
      </Stack>
    </Card>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline>
      <Icon name={icon} size={16} colour="muted" />
      <Text variant="caption" colour="soft">
        {text}
      </Text>
    </Inline>
  );
}
