import { CARD_LABEL_MAX_LENGTH, type PaymentCard } from "@orloj/common";
import { useEffect, useEffectEvent } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { FormField } from "@/components/form-field";
import { Page } from "@/components/page";
import { Row, RowGroup } from "@/components/row";
import { Segments } from "@/components/segments";
import { useFormExit } from "@/components/use-form-exit";
import { useErrorText } from "@/hooks/use-error-text";
import { isRefusal } from "@/lib/api/errors";
import { useCardDeletion } from "../api/cards";
import { useSaveCard } from "../hooks/use-save-card";
import { formValuesOf } from "../lib/card-form";
import { isBlockedPopUp } from "../lib/gateway-page";
import { maskedNumber } from "../lib/masked-number";
import { CardIcon } from "./card-icon";
import { InvoiceFields } from "./invoice-fields";
import { NewCardFields } from "./new-card-fields";

/** Edits `card`, or adds one. */
export function CardForm({ card, accountEmail }: { card?: PaymentCard; accountEmail: string }) {
  const { t } = useTranslation(["cards", "general"]);
  const errorText = useErrorText();
  const { save, hasLateCard } = useSaveCard(card?.id);
  const deletion = useCardDeletion();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: formValuesOf(card, accountEmail),
  });
  const { errors, dirtyFields, isSubmitting, isSubmitSuccessful: isSaved } = formState;
  const kind = useWatch({ control, name: "kind" });
  const { field: purpose } = useController({ control, name: "purpose" });
  useFormExit({
    // Having only looked at the other kind of card is nothing to lose.
    dirty: Object.keys(dirtyFields).some((name) => name !== "kind"),
    done: isSaved || deletion.isSuccess,
  });

  function explain(error: unknown): string {
    if (isBlockedPopUp(error)) return t("form.popUpBlocked");
    return isRefusal(error, "CARD_ENTRY_UNFINISHED") ? t("form.notEnteredYet") : errorText(error);
  }

  const submit = handleSubmit((values) =>
    save(values).catch((error: unknown) => {
      const isAboutPin = isRefusal(error) && error.body.field === "pin";
      setError(
        isAboutPin ? "pin" : "root",
        { message: explain(error) },
        { shouldFocus: isAboutPin },
      );
    }),
  );

  // The card came with the details as they were when its page opened, and they may have changed.
  const adoptLateCard = useEffectEvent(() => {
    if (kind === "card" && !isSubmitting && !isSaved) void submit();
  });
  useEffect(() => {
    if (hasLateCard) adoptLateCard();
  }, [hasLateCard]);

  const footer = (
    <>
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      <Button
        label={card ? t("general:save") : t(`form.submit.${kind}`)}
        busy={isSubmitting}
        disabled={deletion.isPending || isSaved}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <Page title={t(card ? "edit" : "new")} footer={footer}>
      {card ? (
        <RowGroup>
          <Row
            leading={<CardIcon card={{ kind, purpose: purpose.value }} />}
            title={maskedNumber(card.last4)}
            subtitle={t(`kind.${kind}`)}
          />
        </RowGroup>
      ) : (
        <NewCardFields control={control} />
      )}
      <FormField
        control={control}
        name="label"
        label={t("form.label")}
        placeholder={t(`usualLabel.${kind}.${purpose.value}`)}
        maxLength={CARD_LABEL_MAX_LENGTH}
      />
      <Segments
        value={purpose.value}
        onChange={purpose.onChange}
        options={[
          { value: "private", label: t("purpose.private"), icon: "person-outline" },
          { value: "business", label: t("purpose.business"), icon: "briefcase-outline" },
        ]}
      />
      <InvoiceFields control={control} accountEmail={accountEmail} />
      {card && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("deletion.button")}
          busy={deletion.isPending}
          onPress={() => void deletion.ask(card.id, card.label)}
        />
      )}
    </Page>
  );
}
