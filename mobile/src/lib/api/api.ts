import type {
  FileContent,
  PrivateRouteKey,
  PublicRouteKey,
  RequestOf,
  ResponseOf,
  RouteKey,
} from "@orloj/common";
import type { DownloadedFile } from "../services";
import { isRefusal } from "./errors";
import type { TokenKeeper } from "./token-keeper";
import type { ApiRequest, CallOptions, Transport } from "./transport";

type Call<Keys extends RouteKey> = <K extends Keys>(
  key: K,
  request: RequestOf<K> & CallOptions,
) => Promise<ResponseOf<K> extends FileContent ? DownloadedFile : ResponseOf<K>>;

export interface Api {
  /** Calls a route that is open to guests. */
  call: Call<PublicRouteKey>;
  callAsUser: Call<PrivateRouteKey>;
}

export function createApi(transport: Transport, tokens: TokenKeeper): Api {
  async function callAsUser(key: RouteKey, request: ApiRequest): Promise<unknown> {
    const accessToken = await tokens.accessToken();
    const answer = await transport(key, request, accessToken).catch(async (error: unknown) => {
      if (!isRefusal(error, "SIGN_IN_REQUIRED")) throw error;
      return transport(key, request, await tokens.accessToken(accessToken));
    });
    // An answer that outlasts its user's sign-in would land in the next user's cache.
    tokens.requireUserOf(accessToken);
    return answer;
  }
  return { call: transport, callAsUser } as Api;
}
