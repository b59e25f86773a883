import { useErrorText } from "@/hooks/use-error-text";
import { toast } from "./toast";

/** An error handler that says what failed, in `title`, and why. */
export function useFailureToast(title: string): (error: unknown) => void {
  const errorText = useErrorText();
  return (error) => toast({ tone: "danger", title, message: errorText(error) });
}
