import type { Locale, Preferences, User } from "@orloj/common";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { keptOnPhone, PERSONAL, refreshOwnData } from "@/lib/query-cache";

export const ME = [PERSONAL, "me"];
// Quick taps reach the server in the order they were made.
const IN_ORDER = { id: "preferences" };

export function useMe() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ME,
    queryFn: ({ signal }) => api.callAsUser("GET /me", { signal }),
    enabled: useSignedIn(),
    ...keptOnPhone,
  });
}

function useShowOnUser() {
  const queryClient = useQueryClient();
  return (changes: Partial<User>) =>
    void queryClient.setQueryData<User>(ME, (user) => user && { ...user, ...changes });
}

/** Shows the change at once, and takes it back if the server doesn't get it. */
export function useUpdatePreferences() {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const show = useShowOnUser();

  return useMutation({
    mutationKey: ME,
    scope: IN_ORDER,
    mutationFn: (body: Partial<Preferences>) => api.callAsUser("PATCH /me", { body }),
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey: ME });
      const before = Object.entries(queryClient.getQueryData<User>(ME) ?? {});
      show(changes);
      return Object.fromEntries(before.filter(([name]) => name in changes));
    },
    onError: (_error, _changes, replaced) => show(replaced ?? {}),
    onSettled: () => {
      // The server plans the sessions' alerts by these settings, so more than the user is stale.
      const isLast = queryClient.isMutating({ mutationKey: ME }) <= 1;
      if (isLast) void refreshOwnData(queryClient);
    },
  });
}

/** Not optimistic: a difference between the app and the account is what marks it as still to send. */
export function useSendLanguage() {
  const { api } = useRuntime();
  const show = useShowOnUser();
  return useMutation({
    scope: IN_ORDER,
    mutationFn: (locale: Locale) => api.callAsUser("PATCH /me", { body: { locale } }),
    onSuccess: ({ locale }) => show({ locale }),
  }).mutate;
}
