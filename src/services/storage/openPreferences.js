import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

export const PREFERENCES_NAME = 'preferences';

/**
 * Settings that stay on this phone. `store` changes only after `update` has saved them.
 * When the stored settings cannot be read, `valuesAfterLoss` is applied on top of `defaults`.
 */
export async function openPreferences(localStore, defaults, valuesAfterLoss = {}) {
  const store = createStore(() => defaults);
  const runExclusively = pLimit(1);

  function update(changes) {
    return runExclusively(async () => {
      await localStore.set(PREFERENCES_NAME, { ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  store.setState((await localStore.get(PREFERENCES_NAME)) ?? {});
  const { isKeyLost, corruptNames } = localStore.losses.getState();
  if (isKeyLost || corruptNames.includes(PREFERENCES_NAME)) await update(valuesAfterLoss);

  return { store, update };
}
