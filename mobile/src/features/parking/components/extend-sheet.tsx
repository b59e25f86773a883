import { addMinutes, extensionPrice, STAY_STEP_MIN, type ParkingSession } from "@orloj/common";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "@/components/query-view";
import { RowGroup } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { gatewayReturnUrl, useCards } from "@/features/cards";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { onSettlement, pay } from "../api/payments";
import { useChooser } from "../hooks/use-chooser";
import {
  correctedPrice,
  dismissSetbacks,
  extensionOf,
  isUndecided,
  useAttempt,
} from "../lib/attempts";
import type { Choice } from "../lib/choice";
import { extendableMin, zoneTitle } from "../lib/session-facts";
import { CardRow } from "./chooser-rows";
import { DurationPicker } from "./duration-picker";
import { PayFooter, type NextStep } from "./pay-footer";

export function ExtendSheet({
  session,
  onClose,
}: {
  session: ParkingSession;
  onClose: () => void;
}) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const runtime = useRuntime();
  const { id: sessionId, plateSnapshot: plate, zoneCode, maxStayMin } = session;
  const attempt = useAttempt(extensionOf(sessionId));
  const [draft, setDraft] = useState<{ minutes: number; card: Choice }>({
    minutes: attempt?.body.minutes ?? STAY_STEP_MIN,
    card: { id: attempt?.body.cardId ?? session.cardId },
  });

  function change(part: Partial<typeof draft>) {
    dismissSetbacks(extensionOf(sessionId));
    setDraft({ ...draft, ...part });
  }

  const cards = useCards();
  const card = useChooser({
    items: cards.data,
    choice: draft.card,
    form: "CardForm",
    onChange: (choice) => change({ card: choice }),
  });

  useEffect(
    () =>
      onSettlement((settled) => {
        if (extensionOf(sessionId)(settled.attempt) && settled.outcome.kind === "paid") onClose();
      }),
    [sessionId, onClose],
  );

  const mostMin = extendableMin(session);
  const minutes = Math.min(draft.minutes, mostMin);
  const endAt = addMinutes(session.endAt, minutes).toISOString();
  const amountMinor =
    correctedPrice(attempt, minutes) ?? extensionPrice(session.tariff, session, minutes);

  const extend = () =>
    void pay(runtime, {
      kind: "extension",
      sessionId,
      plate,
      zoneCode,
      endAt,
      body: {
        minutes,
        cardId: card.chosen?.id,
        expectedEndAt: session.endAt,
        expectedAmountMinor: amountMinor,
        returnUrl: gatewayReturnUrl(),
      },
    });

  function nextStep(): NextStep {
    if (amountMinor === 0) return { label: t("extend.free"), onPress: extend };
    const label = t("extend.pay", { amount: format.money(amountMinor) });
    if (!cards.data) return { label };
    return card.chosen
      ? { label, onPress: extend }
      : { label: t("card.addToPay"), onPress: card.add };
  }

  return (
    <Sheet
      title={t("extend.title")}
      subtitle={[plate, zoneTitle(session), t("until", { time: format.time(session.endAt) })].join(
        " · ",
      )}
      footer={<PayFooter attempt={attempt} next={nextStep()} />}
      onClose={() => {
        dismissSetbacks(extensionOf(sessionId));
        onClose();
      }}
    >
      <DurationPicker
        minutes={minutes}
        mostMin={mostMin}
        endAt={endAt}
        amountMinor={amountMinor}
        disabled={isUndecided(attempt)}
        onChange={(chosen) => change({ minutes: chosen })}
      />
      <QueryView query={cards} skeletonRows={1}>
        {() => (
          <RowGroup>
            <CardRow chooser={card} amountMinor={amountMinor} disabled={isUndecided(attempt)} />
          </RowGroup>
        )}
      </QueryView>
      <Text variant="caption" colour="muted" centred>
        {t("extend.limit", {
          duration: format.duration(maxStayMin),
          time: format.time(addMinutes(session.endAt, mostMin)),
        })}
      </Text>
    </Sheet>
  );
}
