import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { Text } from "@/components/text";
import { toast } from "@/components/toast";
import { useFormExit } from "@/components/use-form-exit";
import type { PageProps } from "@/lib/navigation";
import { useMe } from "../api/me";
import { useAuthCalls } from "../api/sign-in";
import { PasswordField } from "../components/password-field";
import { useSubmit } from "../hooks/use-submit";

export function ChangePasswordPage({ navigation }: PageProps<"ChangePassword">) {
  const { t } = useTranslation("auth");
  const { data: me } = useMe();
  const { changePassword } = useAuthCalls();
  const form = useForm({ defaultValues: { password: "", newPassword: "" } });
  const { submit, busy, failure } = useSubmit(form, async (change) => {
    await changePassword(change);
    toast({ tone: "success", title: t("change.done") });
  });
  useFormExit({ dirty: form.formState.isDirty, done: form.formState.isSubmitSuccessful });

  function resetByLink(email: string) {
    form.reset();
    navigation.navigate("RequestLink", { reason: "forgot", email });
  }

  return (
    <Page title={t("change.title")}>
      <Text colour="soft">{t("change.intro")}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.current")}
        kind="current"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t("password.new")}
        kind="new"
        onSubmitEditing={submit}
      />
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      <Button label={t("change.submit")} busy={busy} onPress={submit} />
      {me && (
        <Button
          label={t("password.forgot")}
          variant="quiet"
          onPress={() => resetByLink(me.email)}
        />
      )}
    </Page>
  );
}
