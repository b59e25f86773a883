import { isValidEmail } from "@orloj/common";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/choice-rows";
import { FormField } from "@/components/form-field";
import { RowGroup } from "@/components/row";
import { breakableEmail } from "@/lib/breakable-email";
import type { CardFormValues } from "../lib/card-form";
import { CompanyFields } from "./company-fields";

interface Props {
  control: Control<CardFormValues>;
  accountEmail: string;
}

export function InvoiceFields({ control, accountEmail }: Props) {
  const { t } = useTranslation("cards");
  const isBusiness = useWatch({ control, name: "purpose" }) === "business";
  const { field: sameEmail } = useController({ control, name: "sameEmail" });
  const { field: namesCompany } = useController({ control, name: "namesCompany" });
  return (
    <>
      <RowGroup title={t("form.invoices")}>
        <SwitchRow
          title={t("form.sameEmail")}
          subtitle={breakableEmail(accountEmail)}
          on={sameEmail.value}
          onChange={sameEmail.onChange}
        />
      </RowGroup>
      {!sameEmail.value && (
        <FormField
          control={control}
          name="invoiceEmail"
          label={t("form.invoiceEmail")}
          rules={{ validate: (typed) => isValidEmail(typed) || t("form.badEmail") }}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {isBusiness && (
        <RowGroup>
          <SwitchRow
            title={t("company.switch")}
            subtitle={t("company.switchHint")}
            on={namesCompany.value}
            onChange={namesCompany.onChange}
          />
        </RowGroup>
      )}
      {isBusiness && namesCompany.value && <CompanyFields control={control} />}
    </>
  );
}
