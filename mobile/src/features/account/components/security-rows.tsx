import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/row";
import { useMe } from "@/features/auth";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { ExportRow } from "./export-row";

export function SecurityRows() {
  const { t } = useTranslation("account");
  const navigation = useAppNavigation();
  const { data: me } = useMe();

  return (
    <RowGroup title={t("security")}>
      {me?.emailProven === false && (
        <Row
          icon="mail-unread-outline"
          tone="warning"
          title={t("confirmEmail")}
          subtitle={t("confirmEmailHint")}
          onPress={() => navigation.navigate("RequestLink", { reason: "confirm", email: me.email })}
        />
      )}
      {me?.hasPassword === false ? (
        <Row
          icon="key-outline"
          title={t("setPassword")}
          onPress={() =>
            navigation.navigate("RequestLink", { reason: "setPassword", email: me.email })
          }
        />
      ) : (
        <Row
          icon="key-outline"
          title={t("changePassword")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
      )}
      <ExportRow />
      <Row
        icon="trash-outline"
        tone="danger"
        title={t("deletion.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </RowGroup>
  );
}
