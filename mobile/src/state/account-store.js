import * as z from "zod";
import { create } from "zustand";

/** Whether the last save was refused, as it is on a phone with no space left. */
export const useStorageTrouble = create(() => ({ cannotSave: false }));

const reportSave = (cannotSave) => () => useStorageTrouble.setState({ cannotSave });

/**
 * A zustand store of plain data that belongs to one account and is saved at every change.
 * Raising `version` needs a `migrate(saved, savedVersion)` that carries the old shape over. What is
 * damaged, fails the zod `schema` or comes from a newer release is set aside, never written over.
 */
export function createAccountStore({
  name,
  version,
  migrate,
  schema = z.looseObject({}),
  initial,
}) {
  const store = create(() => initial);
  const keyOf = (userId) => `${userId}/${name}`;
  const asideOf = (userId) => `${keyOf(userId)}.unreadable`;
  let stopSaving;

  function read(text) {
    try {
      const saved = JSON.parse(text);
      if (saved.version > version) return null;
      return schema.parse(
        saved.version === version ? saved.state : migrate(saved.state, saved.version),
      );
    } catch {
      return null;
    }
  }

  async function load(storage, userId) {
    const text = await storage.getItem(keyOf(userId));
    const state = text ? read(text) : initial;
    if (!state) await storage.setItem(asideOf(userId), text);
    return { ...initial, ...state };
  }

  function close() {
    stopSaving?.();
    store.setState(initial, true);
  }

  return Object.assign(store, {
    close,
    async open(storage, userId) {
      close();
      try {
        store.setState(await load(storage, userId), true);
      } catch {
        // What is there may be readable next time, so until then the store lives in memory.
        return reportSave(true)();
      }
      stopSaving = store.subscribe((state) =>
        storage
          .setItem(keyOf(userId), JSON.stringify({ version, state }))
          .then(reportSave(false), reportSave(true)),
      );
    },
  });
}
