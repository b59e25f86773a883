import {
  COMPANY_ADDRESS_MAX_LENGTH,
  COMPANY_NAME_MAX_LENGTH,
  isValidDic,
  isValidIco,
} from "@orloj/common";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/form-field";
import type { CardFormValues } from "../lib/card-form";

const isBlank = (typed: string) => typed.trim() === "";

export function CompanyFields({ control }: { control: Control<CardFormValues> }) {
  const { t } = useTranslation("cards");
  return (
    <>
      <FormField
        control={control}
        name="company.name"
        label={t("company.name")}
        rules={{ validate: (typed) => !isBlank(typed) || t("company.noName") }}
        maxLength={COMPANY_NAME_MAX_LENGTH}
        textContentType="organizationName"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="company.address"
        label={t("company.address")}
        hint={t("company.addressHint")}
        rules={{ validate: (typed) => !isBlank(typed) || t("company.noAddress") }}
        maxLength={COMPANY_ADDRESS_MAX_LENGTH}
        autoComplete="street-address"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="company.ico"
        label={t("company.ico")}
        rules={{ validate: (typed) => isValidIco(typed) || t("company.badIco") }}
        keyboardType="number-pad"
      />
      <FormField
        control={control}
        name="company.dic"
        label={t("company.dic")}
        hint={t("company.dicHint")}
        rules={{ validate: (typed) => isBlank(typed) || isValidDic(typed) || t("company.badDic") }}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
