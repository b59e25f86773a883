import type { ServiceAlert } from "@orloj/common";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Row, RowGroup } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";

/** One row however many there are, since a central stop can have a dozen. A sheet has them all. */
export function ServiceAlerts({ alerts }: { alerts: ServiceAlert[] }) {
  const { t } = useTranslation("transport");
  const { locale } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const [first] = alerts;
  if (!first) return null;

  return (
    <>
      <RowGroup>
        <Row
          icon="warning-outline"
          tone="warning"
          title={
            alerts.length === 1 ? first.title[locale] : t("alerts.count", { count: alerts.length })
          }
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title={t("alerts.title")} onClose={() => setOpen(false)}>
          {alerts.map(({ id, title, description, url, lineCodes }) => (
            <Card key={id}>
              <Text variant="strong">{title[locale]}</Text>
              {lineCodes.length > 0 && (
                <Text variant="label" colour="warning">
                  {t("alerts.lines", { count: lineCodes.length, codes: lineCodes.join(", ") })}
                </Text>
              )}
              {description && (
                <Text variant="small" colour="soft">
                  {description[locale]}
                </Text>
              )}
              {url !== undefined && (
                <Button
                  label={t("alerts.more")}
                  icon="open-outline"
                  variant="secondary"
                  compact
                  onPress={() => void openBrowserAsync(url)}
                />
              )}
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
