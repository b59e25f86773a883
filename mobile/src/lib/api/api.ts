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
    try {
      return await transport(key, request, accessToken);
    } catch (error) {
      if (!isRefusal(error, "SIGN_IN_REQUIRED")) throw error;
      return transport(key, request, await tokens.accessToken(accessToken));
    }
  }
  return { call: transport, callAsUser } as Api;
}
