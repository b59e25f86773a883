import { useTranslation } from "react-i18next";
import { useErrorText } from "@/hooks/use-error-text";
import { Unreachable } from "@/lib/api/errors";
import { EmptyState } from "./empty-state";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const look =
    error instanceof Unreachable
      ? ({ icon: "cloud-offline-outline", tone: "warning", title: t("offline") } as const)
      : ({ icon: "alert-circle-outline", tone: "danger", title: t("loadFailed") } as const);
  return (
    <EmptyState
      {...look}
      hint={errorText(error)}
      action={{ label: t("retry"), onPress: () => void onRetry() }}
    />
  );
}
