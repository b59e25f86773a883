import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Dial } from "@/components/dial";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { useMe } from "@/features/auth";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import { useByClock } from "@/hooks/use-now";
import { boughtMin, countdownText, minutesLeft } from "../lib/session-facts";

const USUAL_LEAD_MIN = 10;
// Any larger, "24:00" would cross the ring.
const GROWTH_IN_DIAL = 1.2;

interface Props {
  session: ParkingSession;
}

function useCountdown(session: ParkingSession) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const leadMin = useMe().data?.expiryLeadMin ?? USUAL_LEAD_MIN;
  const minutes = useByClock((now) => minutesLeft(session, now));
  const isEndNear = minutes <= leadMin;
  return {
    text: countdownText(minutes),
    isEndNear,
    dial: { fraction: minutes / boughtMin(session), colour: isEndNear ? "warning" : "accent" },
    timer: {
      accessible: true,
      role: "timer",
      "aria-label": t("session.timeLeft", { duration: format.duration(minutes) }),
    },
  } as const;
}

export function CountdownDial({ session }: Props) {
  const { t } = useTranslation("parking");
  const { text, isEndNear, dial, timer } = useCountdown(session);
  return (
    <Dial size={200} {...dial}>
      <Stack gap="none" {...timer}>
        <Text
          variant="display"
          colour={isEndNear ? "warning" : "text"}
          centred
          tabular
          maxFontSizeMultiplier={GROWTH_IN_DIAL}
          style={styles.large}
        >
          {text}
        </Text>
      </Stack>
      <Text
        variant="overline"
        colour={isEndNear ? "warning" : "muted"}
        maxFontSizeMultiplier={GROWTH_IN_DIAL}
      >
        {isEndNear ? t("session.endsSoon") : t("session.remaining")}
      </Text>
    </Dial>
  );
}

export function SmallCountdown({ session }: Props) {
  const { text, isEndNear, dial, timer } = useCountdown(session);
  const isCramped = useIsCramped();
  return (
    <Inline {...timer}>
      {!isCramped && <Dial size={28} {...dial} />}
      <Text variant="headline" colour={isEndNear ? "warning" : "text"} tabular>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ large: { fontSize: 46, lineHeight: 52 } });
