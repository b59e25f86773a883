import { MINUTE_MS, type PackChoice, type PackQuery } from "@orloj/common";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { PERSONAL } from "@/lib/query-cache";
import { useOutcomeToasts } from "../hooks/use-outcome-toasts";

// A fleet's month runs to tens of megabytes.
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Newest month first. */
export function useCardMonths() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [PERSONAL, "card-months"],
    queryFn: ({ signal }) => api.callAsUser("GET /invoices/months", { signal }),
    enabled: useSignedIn(),
    staleTime: 0,
  });
}

export function useDownloadPack() {
  const { api, files } = useRuntime();
  return useMutation({
    ...useOutcomeToasts().download,
    mutationFn: async (query: PackQuery) =>
      files.share(
        await api.callAsUser("GET /invoices/export", { query, timeoutMs: DOWNLOAD_TIMEOUT_MS }),
      ),
  });
}

export function useMailPack() {
  const { api } = useRuntime();
  return useMutation({
    ...useOutcomeToasts().mailing,
    mutationFn: (body: PackChoice) => api.callAsUser("POST /invoices/export/mail", { body }),
  });
}
