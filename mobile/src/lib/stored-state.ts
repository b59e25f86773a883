import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const restorations: Promise<void>[] = [];
const personalResets: (() => void)[] = [];

/** A zustand store that outlives the app. One that is `personal` is emptied on signing out. */
export function createStoredState<State extends object>(
  name: string,
  initial: State,
  { personal = false } = {},
) {
  const store = create<State>()(
    persist(() => initial, {
      name: `orloj.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  restorations.push(Promise.resolve(store.persist.rehydrate()));
  if (personal) personalResets.push(() => void store.setState(initial, true));
  return store;
}

export const storedStateRestored = (): Promise<unknown> => Promise.all(restorations);

export function forgetPersonalState(): void {
  for (const reset of personalResets) reset();
}
