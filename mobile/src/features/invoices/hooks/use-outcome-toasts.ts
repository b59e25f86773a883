import type { Recipients } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/toast";
import { useFailureToast } from "@/components/use-failure-toast";

/** Mutation callbacks that tell how a download or a mailing went. */
export function useOutcomeToasts() {
  const { t } = useTranslation("invoices");

  return {
    download: { onError: useFailureToast(t("downloadFailed")) },
    mailing: {
      onError: useFailureToast(t("mailFailed")),
      onSuccess: ({ emails }: Recipients) =>
        toast({ tone: "success", title: t("onItsWay"), message: emails.join(", ") }),
    },
  };
}
