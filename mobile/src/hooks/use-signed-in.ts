import { useIdentity } from "@/lib/identity";

export const useSignedIn = (): boolean => useIdentity((identity) => identity.userId !== null);
