import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { confirm } from "@/components/dialog";
import { Page } from "@/components/page";
import { Row, RowGroup } from "@/components/row";
import { toast } from "@/components/toast";
import { useErrorText } from "@/hooks/use-error-text";
import { isRefusal } from "@/lib/api/errors";
import type { PageProps } from "@/lib/navigation";
import { useDeleteAccount } from "../api/personal-data";
import { ExportRow } from "../components/export-row";

export function DeleteAccountPage({ navigation }: PageProps<"DeleteAccount">) {
  const { t } = useTranslation("account", { keyPrefix: "deletion" });
  const errorText = useErrorText();
  const { mutate, isPending, error } = useDeleteAccount(() =>
    toast({ tone: "success", title: t("done") }),
  );

  async function askAndDelete() {
    const agreed = await confirm({
      title: t("question"),
      message: t("effect"),
      confirmLabel: t("confirm"),
      destructive: true,
    });
    if (agreed) mutate();
  }

  const showParking = {
    label: t("showParking"),
    onPress: () => navigation.popTo("Tabs", { screen: "Parking" }),
  };

  return (
    <Page
      title={t("title")}
      footer={
        <>
          {error && (
            <Banner
              tone="warning"
              message={errorText(error)}
              action={isRefusal(error, "ACCOUNT_IN_USE") ? showParking : undefined}
            />
          )}
          <Button
            label={t("button")}
            variant="destructive"
            busy={isPending}
            onPress={() => void askAndDelete()}
          />
        </>
      }
    >
      <RowGroup title={t("removed")}>
        <Row icon="person-outline" tone="muted" title={t("login")} />
        <Row icon="car-outline" tone="muted" title={t("vehicles")} />
        <Row icon="card-outline" tone="muted" title={t("cards")} />
      </RowGroup>
      <RowGroup title={t("kept")}>
        <Row
          icon="receipt-outline"
          tone="muted"
          title={t("documents")}
          subtitle={t("documentsHint")}
        />
      </RowGroup>
      <RowGroup title={t("first")}>
        <ExportRow />
      </RowGroup>
    </Page>
  );
}
