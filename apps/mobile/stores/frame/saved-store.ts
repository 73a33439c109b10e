import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SavedStoreOptions<State> {
  /** Emptied when the person signs out. */
  personal?: boolean;
  /** Vets what was read from the phone, which an older version of the app may have written. */
  revive?: (saved: State) => State;
}

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Like `setState`, and resolves once the change is on the phone's disk. */
  save(change: Partial<State>): Promise<void>;
};

const restoring: Promise<void>[] = [];
const signOutHandlers = new Set<() => void>();

export const whenRestored = (): Promise<unknown> => Promise.all(restoring);

export function onSignOut(handler: () => void): () => void {
  signOutHandlers.add(handler);
  return () => signOutHandlers.delete(handler);
}

export const forgetPerson = (): void => signOutHandlers.forEach((handler) => handler());

/** A zustand store that survives a restart. It is read from the phone before the first screen is drawn. */
export function savedStore<State extends object>(
  name: string,
  initial: State,
  { personal, revive = (saved) => saved }: SavedStoreOptions<State> = {},
): SavedStore<State> {
  const store = create<State>()(
    persist(() => initial, {
      name: `arena.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (saved, current) => revive({ ...current, ...(saved as Partial<State>) }),
    }),
  );
  restoring.push(Promise.resolve(store.persist.rehydrate()));
  if (personal) onSignOut(() => store.setState(initial, true));
  return Object.assign(store, {
    save: async (change: Partial<State>) => void (await store.setState(change)),
  });
}
