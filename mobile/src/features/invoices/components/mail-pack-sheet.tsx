import { packsByAddress, packTotals, type CardMonth, type PackChoice } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Row, RowGroup } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { breakableEmail } from "@/lib/breakable-email";
import { useMailPack } from "../api/packs";

interface Props {
  choice: PackChoice;
  cards: CardMonth[];
  onClose: () => void;
}

/** Shows who would get which cards' documents, before anything is sent. */
export function MailPackSheet({ choice, cards, onClose }: Props) {
  const { t } = useTranslation("invoices");
  const mail = useMailPack();
  const packs = packsByAddress(cards);
  return (
    <Sheet
      title={t("pack.mailQuestion")}
      subtitle={t(packs.length > 1 ? "pack.mailApart" : "pack.mailTogether")}
      onClose={onClose}
      footer={
        <Button
          label={t("pack.mailConfirm")}
          busy={mail.isPending}
          onPress={() => mail.mutate(choice, { onSuccess: onClose })}
        />
      }
    >
      <RowGroup>
        {packs.map((pack) => {
          const documents = t("pack.documents", { count: packTotals(pack.cards).documents });
          const labels = pack.cards.map(({ label }) => label).join(", ");
          return (
            <Row
              key={pack.to}
              title={breakableEmail(pack.to)}
              subtitle={`${documents} · ${labels}`}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
