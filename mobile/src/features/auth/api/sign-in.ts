import type {
  Credentials,
  LinkRedemption,
  LinkRequest,
  PasswordChange,
  SignIn,
} from "@orloj/common";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";
import { useAppearance } from "@/lib/appearance";
import { ME } from "./me";

/** Plain calls, because a mutation would keep the password in its cache. */
export function useAuthCalls() {
  const { api, tokens } = useRuntime();
  const queryClient = useQueryClient();
  const locale = useAppearance((appearance) => appearance.language);

  async function enter(signIn: SignIn): Promise<void> {
    await tokens.signIn(signIn);
    queryClient.setQueryData(ME, signIn.user);
  }

  return {
    logIn: (body: Credentials) => api.call("POST /auth/login", { body }).then(enter),
    register: (credentials: Credentials) =>
      api.call("POST /auth/register", { body: { ...credentials, locale } }).then(enter),
    requestLink: (request: LinkRequest) =>
      api.call("POST /auth/link", { body: { ...request, locale } }),
    redeemLink: (redemption: LinkRedemption) => {
      const body = { ...redemption, refreshToken: tokens.refreshToken };
      return api.call("POST /auth/link/redeem", { body }).then(enter);
    },
    changePassword: (body: PasswordChange) => api.callAsUser("PUT /me/password", { body }),
  };
}

/** Tells what a link would do, without spending it. */
export function useLinkPreview(token: string) {
  const { api, tokens } = useRuntime();
  return useQuery({
    queryKey: ["link", token],
    queryFn: ({ signal }) => {
      const body = { token, refreshToken: tokens.refreshToken };
      return api.call("POST /auth/link/preview", { body, signal });
    },
    enabled: token !== "",
    gcTime: 0,
  });
}
