import { isValidCardNumber, isValidFleetPin } from "@orloj/common";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { FormField } from "@/components/form-field";
import { Segments } from "@/components/segments";
import type { CardFormValues } from "../lib/card-form";

// Keeps the system from offering to remember either as a login.
const UNREMEMBERED = {
  autoComplete: "off",
  importantForAutofill: "no",
  keyboardType: "number-pad",
} as const;

export function NewCardFields({ control }: { control: Control<CardFormValues> }) {
  const { t } = useTranslation("cards");
  const { value: kind, onChange } = useController({ control, name: "kind" }).field;
  return (
    <>
      <Segments
        value={kind}
        onChange={onChange}
        options={[
          { value: "card", label: t("kind.card") },
          { value: "fleet", label: t("kind.fleet") },
        ]}
      />
      {kind === "card" ? (
        <Banner icon="lock-closed-outline" message={t("form.gatewayNote")} />
      ) : (
        <>
          <FormField
            control={control}
            name="number"
            label={t("form.number")}
            rules={{ validate: (typed) => isValidCardNumber(typed) || t("form.badNumber") }}
            {...UNREMEMBERED}
          />
          <FormField
            control={control}
            name="pin"
            label={t("form.pin")}
            hint={t("form.pinHint")}
            rules={{ validate: (typed) => isValidFleetPin(typed) || t("form.badPin") }}
            secureTextEntry
            textContentType="oneTimeCode"
            {...UNREMEMBERED}
          />
        </>
      )}
    </>
  );
}
