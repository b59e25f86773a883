import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Row } from "@/components/row";
import { useFailureToast } from "@/components/use-failure-toast";
import { usePalette } from "@/hooks/use-theme";
import { useExportData } from "../api/personal-data";

export function ExportRow() {
  const { t } = useTranslation("account");
  const palette = usePalette();
  const { mutate, isPending } = useExportData();
  const onError = useFailureToast(t("export.failed"));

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
