import { refundAmount, type ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/dialog";
import { toast } from "@/components/toast";
import { useFailureToast } from "@/components/use-failure-toast";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { useEndSession } from "../api/sessions";
import { awaitedRefundMinor } from "../lib/session-facts";

interface Question {
  title: string;
  situation: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Ends a session once the driver has agreed to its refund. */
export function useEnding() {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const showFailure = useFailureToast(t("end.failed"));
  const { clock } = useRuntime();
  const ending = useEndSession();

  async function agreesToEnd(session: ParkingSession, question: Question): Promise<boolean> {
    const refundNow = () => refundAmount(session.tariff, session, clock.now());
    const stated = refundNow();
    const refund =
      stated > 0 ? t("end.refund", { amount: format.money(stated) }) : t("end.noRefund");
    const message = `${question.situation} ${refund}`;
    if (!(await confirm({ ...question, message, destructive: true }))) return false;
    // A quarter-hour may have slipped away while the question was open.
    return refundNow() >= stated || agreesToEnd(session, question);
  }

  function refundText(session: ParkingSession): string | undefined {
    const refund = refundAmount(session.tariff, session, session.endedEarlyAt ?? session.endAt);
    if (refund === 0) return undefined;
    const state = awaitedRefundMinor(session) > 0 ? "pending" : "done";
    return t(`refund.${state}`, { amount: format.money(refund) });
  }

  async function askAndEnd(session: ParkingSession, question: Question): Promise<void> {
    if (!(await agreesToEnd(session, question))) return;
    try {
      const ended = await ending.mutateAsync(session.id);
      toast({ tone: "success", title: t("end.done"), message: refundText(ended) });
    } catch (error) {
      showFailure(error);
    }
  }

  return { askAndEnd, isEnding: ending.isPending };
}
