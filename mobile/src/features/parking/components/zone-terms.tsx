import type { Zone } from "@orloj/common";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useZoneWording, WeekHours } from "@/features/zones";
import { useFormat } from "@/hooks/use-format";

/** What the street sign says. */
export const ZoneTerms = memo(function ZoneTerms({ zone: { tariff, maxStayMin } }: { zone: Zone }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const wording = useZoneWording();
  const terms = wording.terms(tariff);
  return (
    <Card style={styles.card}>
      <Inline spread wrap>
        <Text variant="strong" tabular>
          {wording.rate(tariff)}
        </Text>
        {tariff && (
          <Text variant="small" colour="soft">
            {t("zone.maxStay", { duration: format.duration(maxStayMin) })}
          </Text>
        )}
      </Inline>
      {tariff && <WeekHours tariff={tariff} />}
      {terms.length > 0 && (
        <Text variant="caption" colour="muted">
          {terms.join("\n")}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.md } });
