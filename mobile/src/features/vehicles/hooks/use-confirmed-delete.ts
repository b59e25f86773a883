import type { Vehicle } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/dialog";
import { toast } from "@/components/toast";
import { useErrorText } from "@/hooks/use-error-text";
import { useDeleteVehicle } from "../api/vehicles";

export function useConfirmedDelete() {
  const { t } = useTranslation(["vehicles", "general"]);
  const errorText = useErrorText();
  const { mutateAsync, isPending, isSuccess } = useDeleteVehicle();

  async function ask({ id, plate }: Vehicle) {
    const agreed = await confirm({
      title: t("deletion.question", { plate }),
      message: t("deletion.effect"),
      confirmLabel: t("general:delete"),
      destructive: true,
    });
    if (!agreed) return;
    try {
      await mutateAsync(id);
    } catch (error) {
      toast({ tone: "danger", title: t("deletion.failed", { plate }), message: errorText(error) });
    }
  }

  return { ask, isPending, isSuccess };
}
