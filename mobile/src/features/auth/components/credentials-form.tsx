import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Segments } from "@/components/segments";
import { Stack } from "@/components/stack";
import { space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useAuthCalls } from "../api/sign-in";
import { useGoToMap } from "../hooks/use-go-to-map";
import { useSubmit } from "../hooks/use-submit";
import { EmailField } from "./email-field";
import { PasswordField } from "./password-field";

const MODES = ["logIn", "register"] as const;

export function CredentialsForm() {
  const { t, i18n } = useTranslation("auth");
  const navigation = useAppNavigation();
  const goToMap = useGoToMap();
  const calls = useAuthCalls();
  const [mode, setMode] = useState<(typeof MODES)[number]>("logIn");
  const form = useForm({ defaultValues: { email: "", password: "" } });
  const { submit, busy, failure } = useSubmit(form, (credentials) =>
    calls[mode](credentials).then(goToMap),
  );

  // This page has a language switch, and an error keeps the words that it was given.
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [i18n.language, clearErrors]);

  const askForLink = (reason: "signIn" | "forgot") =>
    navigation.navigate("RequestLink", { reason, email: form.getValues("email") });

  return (
    <Stack>
      <Segments
        options={MODES.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={mode}
        onChange={(chosen) => {
          setMode(chosen);
          form.reset(undefined, { keepValues: true });
        }}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.label")}
        kind={mode === "register" ? "new" : "current"}
        onSubmitEditing={submit}
      />
      {mode === "logIn" && (
        <Button
          label={t("password.forgot")}
          variant="quiet"
          compact
          style={styles.forgot}
          onPress={() => askForLink("forgot")}
        />
      )}
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      <Button label={t(`${mode}.submit`)} busy={busy} onPress={submit} />
      <Button
        label={t("useLink")}
        icon="link-outline"
        variant="secondary"
        onPress={() => askForLink("signIn")}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: "flex-end", marginVertical: -space.sm, paddingHorizontal: 0 },
});
