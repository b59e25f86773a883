import type { LinkPreview } from "@orloj/common";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { confirm } from "@/components/dialog";
import { Row, RowGroup } from "@/components/row";
import { toast } from "@/components/toast";
import { breakableEmail } from "@/lib/breakable-email";
import { useMe } from "../api/me";
import { useAuthCalls } from "../api/sign-in";
import { useGoToMap } from "../hooks/use-go-to-map";
import { useSubmit } from "../hooks/use-submit";
import { PasswordField } from "./password-field";

interface Props {
  token: string;
  preview: LinkPreview;
  /** The link failed, so what the preview said may no longer hold. */
  onStale: () => void;
}

function effectOf({ purpose, hasAccount, email }: LinkPreview, signedInAs?: string) {
  if (purpose === "resetPassword") return "resetPassword";
  if (!hasAccount) return "register";
  return email === signedInAs ? "confirm" : "signIn";
}

/** The deliberate step that spends a link. */
export function LinkForm({ token, preview, onStale }: Props) {
  const { t } = useTranslation("auth");
  const goToMap = useGoToMap();
  const { redeemLink } = useAuthCalls();
  const signedInAs = useMe().data?.email;
  const effect = effectOf(preview, signedInAs);
  const form = useForm({ defaultValues: { password: "", newPassword: "" } });

  const agreesToStartAfresh = () =>
    confirm({
      title: t("link.afresh.question"),
      message: t("link.afresh.effect"),
      confirmLabel: t("link.afresh.confirm"),
      destructive: true,
    });

  const { submit, busy, failure } = useSubmit(form, async ({ password, newPassword }) => {
    const withoutPassword = preview.asksForPassword && password === "";
    if (withoutPassword && !(await agreesToStartAfresh())) return;
    try {
      await redeemLink({
        token,
        withoutPassword,
        ...(password && { password }),
        ...(newPassword && { newPassword }),
      });
    } catch (error) {
      onStale();
      throw error;
    }
    toast({ tone: "success", title: t(`link.${effect}.done`) });
    goToMap();
  });

  return (
    <>
      <RowGroup>
        <Row
          icon="mail-open-outline"
          title={breakableEmail(preview.email)}
          subtitle={t(`link.${effect}.about`)}
        />
      </RowGroup>
      {signedInAs !== undefined && signedInAs !== preview.email && (
        <Banner
          tone="warning"
          message={t("link.switches", { email: breakableEmail(signedInAs) })}
        />
      )}
      {preview.asksForPassword && (
        <>
          <Banner icon="shield-checkmark-outline" message={t("link.unproven")} />
          <PasswordField
            control={form.control}
            name="password"
            label={t("password.current")}
            hint={t("link.afresh.hint")}
            kind="current"
            optional
            onSubmitEditing={submit}
          />
        </>
      )}
      {effect === "resetPassword" && (
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t("password.new")}
          kind="new"
          onSubmitEditing={submit}
        />
      )}
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      <Button label={t(`link.${effect}.submit`)} busy={busy} onPress={submit} />
    </>
  );
}
