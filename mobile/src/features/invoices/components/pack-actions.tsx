import type { CardMonth, PackChoice, PackFormat } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Stack } from "@/components/stack";
import { useDownloadPack } from "../api/packs";
import { MailPackSheet } from "./mail-pack-sheet";

export function PackActions({ choice, cards }: { choice: PackChoice; cards: CardMonth[] }) {
  const { t } = useTranslation("invoices");
  const download = useDownloadPack();
  const [isMailing, setMailing] = useState(false);

  const downloading = (format: PackFormat) => ({
    label: t(`pack.download.${format}`),
    busy: download.isPending && download.variables.format === format,
    disabled: download.isPending,
    onPress: () => download.mutate({ ...choice, format }),
  });

  return (
    <Stack gap="sm">
      <Button icon="download-outline" {...downloading("zip")} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t("pack.mail")}
        onPress={() => setMailing(true)}
      />
      <Button variant="quiet" compact {...downloading("csv")} />
      {isMailing && (
        <MailPackSheet choice={choice} cards={cards} onClose={() => setMailing(false)} />
      )}
    </Stack>
  );
}
