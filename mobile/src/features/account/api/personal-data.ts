import { MINUTE_MS } from "@orloj/common";
import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";

export function useExportData() {
  const { api, files } = useRuntime();
  return useMutation({
    mutationFn: async () =>
      files.share(await api.callAsUser("GET /me/export", { timeoutMs: MINUTE_MS })),
  });
}

export function useDeleteAccount(onDeleted: () => void) {
  const { api, tokens } = useRuntime();
  return useMutation({
    mutationFn: () => api.callAsUser("DELETE /me", {}),
    onSuccess: () => tokens.signOut().then(onDeleted),
  });
}
