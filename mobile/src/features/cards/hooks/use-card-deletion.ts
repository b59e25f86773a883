import type { PaymentCard } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/dialog";
import { toast } from "@/components/toast";
import { useErrorText } from "@/hooks/use-error-text";
import { useDeleteCard } from "../api/cards";

export function useCardDeletion() {
  const { t } = useTranslation(["cards", "general"]);
  const errorText = useErrorText();
  const { mutateAsync, isPending, isSuccess } = useDeleteCard();

  async function askAndDelete({ id, label }: PaymentCard): Promise<void> {
    const agreed = await confirm({
      title: t("deletion.question", { label }),
      message: t("deletion.consequence"),
      confirmLabel: t("general:delete"),
      destructive: true,
    });
    if (!agreed) return;
    try {
      await mutateAsync(id);
      toast({ tone: "success", title: t("deletion.done") });
    } catch (error) {
      toast({ tone: "danger", title: t("deletion.failed"), message: errorText(error) });
    }
  }

  return { askAndDelete, isDeleting: isPending, isDeleted: isSuccess };
}
