import { isValidEmail } from "@orloj/common";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "@/components/field";
import { FormField } from "@/components/form-field";

interface Props<Values extends FieldValues> extends Omit<FieldProps, "label"> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation(["auth", "errors"]);
  return (
    <FormField
      label={t("email")}
      icon="mail-outline"
      rules={{ validate: (email: string) => isValidEmail(email) || t("errors:EMAIL_INVALID") }}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
