import { NOTE_MAX_LENGTH } from "@orloj/common";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { FormField } from "@/components/form-field";
import { Page } from "@/components/page";
import { useFormExit } from "@/components/use-form-exit";
import { useErrorText } from "@/hooks/use-error-text";
import type { PageProps } from "@/lib/navigation";
import { useSaveNote } from "../api/sessions";

export function SessionNotePage({ route: { params } }: PageProps<"SessionNote">) {
  const { t } = useTranslation(["parking", "general"]);
  const errorText = useErrorText();
  const saving = useSaveNote(params.sessionId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: params.note ?? "" },
  });
  const save = () => void handleSubmit(({ note }) => saving.mutate(note.trim()))();
  useFormExit({ dirty: formState.isDirty, done: saving.isSuccess });

  return (
    <Page
      title={t("note.title")}
      footer={<Button label={t("general:save")} busy={saving.isPending} onPress={save} />}
    >
      <FormField
        control={control}
        name="note"
        label={t("note.label")}
        hint={t("note.hint")}
        maxLength={NOTE_MAX_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {saving.isError && <Banner tone="danger" message={errorText(saving.error)} />}
    </Page>
  );
}
