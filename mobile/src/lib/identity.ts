import { createStoredState } from "./stored-state";

interface Identity {
  userId: string | null;
  /** Chose to go on without an account, and so isn't asked again at each start. */
  isGuest: boolean;
}

export const useIdentity = createStoredState<Identity>("identity", {
  userId: null,
  isGuest: false,
});
