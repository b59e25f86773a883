import { createContext, use } from "react";

export const OnlineContext = createContext(true);

/** False with no network, and also with a network but no server. */
export const useOnline = (): boolean => use(OnlineContext);
