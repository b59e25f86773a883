import type { Recipients } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/toast";
import { useErrorText } from "@/hooks/use-error-text";

/** Mutation callbacks that tell how a download or a mailing went. */
export function useOutcomeToasts() {
  const { t } = useTranslation("invoices");
  const errorText = useErrorText();
  const failure = (title: string) => (error: unknown) =>
    toast({ tone: "danger", title, message: errorText(error) });

  return {
    download: { onError: failure(t("downloadFailed")) },
    mailing: {
      onError: failure(t("mailFailed")),
      onSuccess: ({ emails }: Recipients) =>
        toast({ tone: "success", title: t("onItsWay"), message: emails.join(", ") }),
    },
  };
}
