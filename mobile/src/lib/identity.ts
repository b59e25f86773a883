import { createStoredState } from "./stored-state";

interface Identity {
  userId: string | null;
  /** Chose to go on without an account, and so isn't asked again at each start. */
  isGuest: boolean;
  /** The last sign-in ended without the user's asking, which the sign-in page explains. */
  wasSignedOut: boolean;
}

export const useIdentity = createStoredState<Identity>("identity", {
  userId: null,
  isGuest: false,
  wasSignedOut: false,
});
