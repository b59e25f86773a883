import { useIdentity } from "@/lib/identity";

export const useUserId = (): string | null => useIdentity(({ userId }) => userId);

/**
 * It also renders when one user takes the place of another. A query that was removed from the cache
 * tells nobody, so only a render makes its readers let go of the first user's data.
 */
export const useSignedIn = (): boolean => useUserId() !== null;
