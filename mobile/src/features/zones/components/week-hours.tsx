import { inPrague, MINUTE_MS, MINUTES_PER_DAY, type Tariff } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/badge";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { useZoneWording } from "../hooks/use-zone-wording";
import { weekRows } from "../lib/week-rows";

export function WeekHours({ tariff }: { tariff: Tariff }) {
  const { t } = useTranslation("zones");
  const format = useFormat();
  const wording = useZoneWording();
  const today = inPrague(useNow(MINUTE_MS)).isoWeekday();
  const rows = weekRows(tariff);
  const rates = new Set(rows.flatMap((row) => row.periods.map((each) => each.ratePerHourMinor)));

  return (
    <Stack gap="sm" role="list" aria-label={t("week.label")}>
      {rows.map(({ firstDay, lastDay, periods }) => {
        const isToday = today >= firstDay && today <= lastDay;
        const colour = isToday ? "text" : "muted";
        const lines = periods.map((period) => {
          const isAllDay = period.untilMin - period.fromMin === MINUTES_PER_DAY;
          const hours = isAllDay ? t("week.allDay") : wording.hours(period);
          return rates.size > 1
            ? `${hours} · ${wording.hourlyRate(period.ratePerHourMinor)}`
            : hours;
        });
        return (
          <Inline key={firstDay} role="listitem" spread style={styles.row}>
            <Inline>
              <Text variant="small" colour={colour}>
                {[...new Set([firstDay, lastDay])].map(format.weekday).join("–")}
              </Text>
              {isToday && <Badge label={t("week.today")} tone="accent" />}
            </Inline>
            <Stack gap="none" grow>
              {(lines.length > 0 ? lines : [t("rate.free")]).map((line) => (
                <Text key={line} variant="small" colour={colour} tabular style={styles.hours}>
                  {line}
                </Text>
              ))}
            </Stack>
          </Inline>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "baseline" },
  hours: { textAlign: "right" },
});
