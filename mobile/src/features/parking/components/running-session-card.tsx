import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { NumberPlate } from "@/components/number-plate";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space } from "@/constants/metrics";
import { ZoneTile } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useOnline } from "@/hooks/use-online";
import { canExtend, placeOf } from "../lib/session-facts";
import { SmallCountdown } from "./countdown";

export function RunningSessionCard({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const time = format.time(session.endAt);
  const open = (extend: boolean) =>
    navigation.navigate("Session", { sessionId: session.id, extend });

  return (
    <Card lead>
      <Touchable onPress={() => open(false)} style={styles.summary}>
        <Inline spread wrap>
          <NumberPlate plate={session.plateSnapshot} />
          <SmallCountdown session={session} />
        </Inline>
        <Inline gap="md">
          <ZoneTile type={session.zoneType} />
          <Stack gap="none" grow>
            <Text>{placeOf(session)}</Text>
            <Text variant="caption" colour="muted" tabular>
              {t(canExtend(session) ? "session.paidUntil" : "session.moveBy", { time })}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} colour="muted" />
        </Inline>
      </Touchable>
      {canExtend(session) && (
        <Button
          label={t("extend.action")}
          compact
          disabled={!isOnline}
          onPress={() => open(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md } });
