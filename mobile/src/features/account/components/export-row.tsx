import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Row } from "@/components/row";
import { toast } from "@/components/toast";
import { useErrorText } from "@/hooks/use-error-text";
import { usePalette } from "@/hooks/use-theme";
import { useExportData } from "../api/personal-data";

export function ExportRow() {
  const { t } = useTranslation("account");
  const palette = usePalette();
  const errorText = useErrorText();
  const { mutate, isPending } = useExportData();
  const onError = (error: unknown) =>
    toast({ tone: "danger", title: t("export.failed"), message: errorText(error) });

  return (
    <Row
      icon="download-outline"
      title={t("export.title")}
      subtitle={t("export.hint")}
      disabled={isPending}
      trailing={isPending ? <ActivityIndicator color={palette.accent} aria-hidden /> : undefined}
      onPress={() => mutate(undefined, { onError })}
    />
  );
}
