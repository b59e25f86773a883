import { errorMessages } from "@orloj/common";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { isRefusal, Unreachable } from "@/lib/api/errors";

/** Says what went wrong in the user's language. A bank's reason for a decline is shown as it came. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation(["general", "errors"]);
  return useCallback(
    (error) => {
      if (error instanceof Unreachable) return t("offlineHint");
      if (!isRefusal(error)) return t("unexpected");
      const { code, reason } = error.body;
      return reason ?? (code && code in errorMessages ? t(`errors:${code}`) : t("unexpected"));
    },
    [t],
  );
}
