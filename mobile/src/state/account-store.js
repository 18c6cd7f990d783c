import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const NOWHERE = { getItem: () => null, setItem() {}, removeItem() {} };

/**
 * A zustand store of plain data that belongs to one account and is saved at every change.
 * Raising `version` needs a `migrate(saved, savedVersion)` that carries the old shape over.
 */
export function createAccountStore({ name, version, migrate, initial }) {
  const store = create(
    persist(() => initial, { name, version, migrate, storage: NOWHERE, skipHydration: true }),
  );

  return Object.assign(store, {
    async open(storage, userId) {
      store.persist.setOptions({
        name: `${userId}/${name}`,
        storage: createJSONStorage(() => storage),
      });
      await store.persist.rehydrate();
    },
    close() {
      store.persist.setOptions({ storage: NOWHERE });
      store.setState(initial, true);
    },
  });
}
