import { isOnline, useConnection } from "@/lib/connection";

/** False with no network, and also with a network but no server. */
export const useOnline = (): boolean => useConnection(isOnline);
