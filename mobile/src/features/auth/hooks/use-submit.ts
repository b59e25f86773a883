import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { useErrorText } from "@/hooks/use-error-text";
import { isRefusal } from "@/lib/api/errors";

/** Submits a form, and puts a refusal under the field that it names, or else into `failure`. */
export function useSubmit<Values extends FieldValues>(
  { formState, handleSubmit, setError }: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
) {
  const errorText = useErrorText();
  const busy = formState.isSubmitting;

  const validateAndSend = handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      const field = isRefusal(error) ? error.body.field : undefined;
      const place = field && field in values ? (field as Path<Values>) : "root";
      setError(place, { message: errorText(error) });
    }),
  );

  function submit() {
    // The keyboard's Go key works even while the button is busy.
    if (!busy) void validateAndSend();
  }

  return { submit, busy, failure: formState.errors.root?.message };
}
