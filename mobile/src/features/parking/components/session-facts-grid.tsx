import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { FactGrid, type Fact } from "@/components/fact-grid";
import { maskedNumber } from "@/features/cards";
import { useZoneWording } from "@/features/zones";
import { useFormat } from "@/hooks/use-format";
import { awaitedRefundMinor, zoneTitle } from "../lib/session-facts";

export function SessionFactsGrid({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const wording = useZoneWording();
  const refunds = { done: session.refundedMinor, pending: awaitedRefundMinor(session) };
  const refundNotes = (["done", "pending"] as const)
    .filter((state) => refunds[state] > 0)
    .map((state) => t(`refund.${state}`, { amount: format.money(refunds[state]) }));

  const facts: (Fact | false)[] = [
    { label: t("session.start"), value: format.time(session.startAt) },
    session.state !== "failed" && {
      label: t("session.end"),
      value: format.time(session.endedEarlyAt ?? session.endAt),
    },
    {
      label: t("session.zone"),
      value: zoneTitle(session),
      note: wording.typeName(session.zoneType),
    },
    {
      label: t("session.paid"),
      value: format.money(session.amountMinor),
      note: refundNotes.join("\n") || (session.cardLast4 && maskedNumber(session.cardLast4)),
    },
  ];
  return <FactGrid facts={facts.filter((fact) => fact !== false)} />;
}
