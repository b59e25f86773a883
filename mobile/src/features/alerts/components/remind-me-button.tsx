import { addMinutes, type When } from "@orloj/common";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { toast } from "@/components/toast";
import { useFailureToast } from "@/components/use-failure-toast";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { alertId } from "@/lib/push-gateway";
import { useClockOffset } from "@/lib/server-clock";
import { usePermission } from "../api/permissions";
import { scheduleAlert } from "../lib/reconcile";

const LEAD_MIN = 15;

/** Sets or cancels a reminder for shortly before a zone's paid hours begin. */
export function RemindMeButton({ zoneCode, paidFrom }: { zoneCode: string; paidFrom: When }) {
  const { t } = useTranslation("alerts");
  const format = useFormat();
  const { push, clock } = useRuntime();
  const { ask } = usePermission("alerts");
  const subject = { subjectId: zoneCode, kind: "paidHours" } as const;
  const id = alertId(subject);

  const isSet = useQuery({
    queryKey: ["reminder", id],
    queryFn: async () => (await push.pending()).some((alert) => alertId(alert) === id),
    staleTime: 0,
  });

  async function set() {
    if ((await ask()) !== "granted") {
      return toast({ tone: "warning", title: t("refused.title"), message: t("refused.message") });
    }
    const ahead = addMinutes(paidFrom, -LEAD_MIN);
    const dueAt = (ahead > clock.now() ? ahead : new Date(paidFrom)).getTime();
    const facts = { zone: zoneCode, start: format.clockTime(paidFrom) };
    const content = { title: t("paidHours.title", facts), body: t("paidHours.body", facts), dueAt };
    await scheduleAlert(push, { ...subject, content }, useClockOffset.getState().offsetMs);
    toast({ tone: "success", title: t("paidHours.set", { time: format.time(dueAt) }) });
  }

  const toggle = useMutation({
    mutationFn: () => (isSet.data ? push.cancel(id) : set()),
    onSuccess: () => isSet.refetch(),
    onError: useFailureToast(t("settings.notSaved")),
  });

  return (
    <Button
      label={t(isSet.data ? "paidHours.cancel" : "paidHours.remindMe")}
      icon={isSet.data ? "notifications-off-outline" : "notifications-outline"}
      variant={isSet.data ? "secondary" : "primary"}
      busy={toggle.isPending}
      onPress={() => toggle.mutate()}
    />
  );
}
