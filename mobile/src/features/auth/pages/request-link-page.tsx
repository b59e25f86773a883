import { LINK_LIFETIME_MIN, normaliseEmail } from "@orloj/common";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { Text } from "@/components/text";
import { toast } from "@/components/toast";
import { useSignedIn } from "@/hooks/use-signed-in";
import type { PageProps } from "@/lib/navigation";
import { useAuthCalls } from "../api/sign-in";
import { EmailField } from "../components/email-field";
import { useSubmit } from "../hooks/use-submit";

const PURPOSES = {
  signIn: "signIn",
  confirm: "signIn",
  forgot: "resetPassword",
  setPassword: "resetPassword",
} as const;

export function RequestLinkPage({ route }: PageProps<"RequestLink">) {
  const { reason } = route.params;
  const { t } = useTranslation("auth");
  const signedIn = useSignedIn();
  const { requestLink } = useAuthCalls();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { submit, busy, failure } = useSubmit(form, async ({ email }) => {
    await requestLink({ email, purpose: PURPOSES[reason] });
    Keyboard.dismiss();
    if (sentTo) toast({ tone: "success", title: t("request.sentAgain") });
    setSentTo(normaliseEmail(email));
  });

  return (
    <Page title={t(`request.${reason}.title`)}>
      {sentTo ? (
        <EmptyState
          icon="mail-unread-outline"
          tone="success"
          title={t("request.sent")}
          hint={t("request.sentHint", { email: sentTo, minutes: LINK_LIFETIME_MIN })}
        />
      ) : (
        <Text colour="soft">{t(`request.${reason}.intro`)}</Text>
      )}
      <EmailField
        control={form.control}
        name="email"
        readOnly={signedIn && route.params.email !== ""}
        autoFocus={route.params.email === ""}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      <Button
        label={t(sentTo ? "request.sendAgain" : "request.send")}
        variant={sentTo ? "secondary" : "primary"}
        busy={busy}
        onPress={submit}
      />
    </Page>
  );
}
