import { useMutation, type QueryKey } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useCachedList } from "@/hooks/use-cached-list";
import { isRefusal } from "@/lib/api/errors";
import { confirm } from "./dialog";
import { useFailureToast } from "./use-failure-toast";

interface Options {
  /** The cached list that holds such records. */
  listKey: QueryKey;
  send: (id: string) => Promise<unknown>;
  /** What deleting means, for the question. */
  effect: string;
  failureTitle: string;
}

/** Deletes a record once the user has agreed. */
export function useDeletion({ listKey, send, effect, failureTitle }: Options) {
  const { t } = useTranslation();
  const list = useCachedList(listKey);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (id: string) =>
      send(id).catch((error: unknown) => {
        // Another phone, or a try whose answer was lost, got there first.
        if (!isRefusal(error, "NOT_FOUND")) throw error;
      }),
    onSuccess: (_nothing, id) => list.drop(id),
    onError: useFailureToast(failureTitle),
    onSettled: list.refetch,
  });

  async function ask(id: string, name: string): Promise<void> {
    const agreed = await confirm({
      title: t("deleteQuestion", { name }),
      message: effect,
      confirmLabel: t("delete"),
      destructive: true,
    });
    if (agreed) mutate(id);
  }

  return { ask, isPending, isSuccess };
}
