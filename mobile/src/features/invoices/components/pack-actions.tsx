import { packsByAddress, type CardMonth, type PackChoice, type PackFormat } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { confirm } from "@/components/dialog";
import { Stack } from "@/components/stack";
import { useDownloadPack, useMailPack } from "../api/packs";

export function PackActions({ choice, cards }: { choice: PackChoice; cards: CardMonth[] }) {
  const { t } = useTranslation("invoices");
  const download = useDownloadPack();
  const mail = useMailPack();

  const downloading = (format: PackFormat) => ({
    label: t(`pack.download.${format}`),
    busy: download.isPending && download.variables.format === format,
    disabled: download.isPending,
    onPress: () => download.mutate({ ...choice, format }),
  });

  async function askAndMail(): Promise<void> {
    const deliveries = packsByAddress(cards).map(
      (pack) => `${pack.to}\n${pack.cards.map(({ label }) => label).join(", ")}`,
    );
    const opening = t(deliveries.length > 1 ? "pack.mailApart" : "pack.mailTogether");
    const agreed = await confirm({
      title: t("pack.mailQuestion"),
      message: [opening, ...deliveries].join("\n\n"),
      confirmLabel: t("pack.mailConfirm"),
    });
    if (agreed) mail.mutate(choice);
  }

  return (
    <Stack gap="sm">
      <Button icon="download-outline" {...downloading("zip")} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t("pack.mail")}
        busy={mail.isPending}
        onPress={() => void askAndMail()}
      />
      <Button variant="quiet" compact {...downloading("csv")} />
    </Stack>
  );
}
