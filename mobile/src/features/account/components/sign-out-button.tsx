import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { confirm } from "@/components/dialog";
import { useRuntime } from "@/hooks/use-runtime";

export function SignOutButton() {
  const { t } = useTranslation("account");
  const { tokens, reportError } = useRuntime();

  async function signOut() {
    const agreed = await confirm({
      title: t("signOut.question"),
      message: t("signOut.effect"),
      confirmLabel: t("signOut.button"),
    });
    if (agreed) await tokens.signOut();
  }

  return (
    <Button
      label={t("signOut.button")}
      icon="log-out-outline"
      variant="secondary"
      onPress={() => void signOut().catch(reportError)}
    />
  );
}
