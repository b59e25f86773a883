import { passwordFault } from "@orloj/common";
import { useState } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button";
import type { FieldProps } from "@/components/field";
import { FormField } from "@/components/form-field";

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  kind: "current" | "new";
  optional?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  kind,
  optional = false,
  ...props
}: Props<Values>) {
  const { t } = useTranslation(["auth", "errors"]);
  const [shown, setShown] = useState(false);

  function validate(typed: string) {
    if (kind === "current") return optional || typed !== "" || t("password.missing");
    const fault = passwordFault(typed);
    return fault === undefined || t(`errors:${fault}`);
  }

  return (
    <FormField
      icon="lock-closed-outline"
      hint={kind === "new" ? t("password.rule") : undefined}
      rules={{ validate }}
      secureTextEntry={!shown}
      autoComplete={`${kind}-password`}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          label={t(shown ? "password.hide" : "password.show")}
          icon={shown ? "eye-off-outline" : "eye-outline"}
          colour="muted"
          variant="quiet"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
