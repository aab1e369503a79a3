import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

/** Settings that stay on this phone. `store` changes only after `update` has saved them. */
export async function openPreferences(localStore, defaults) {
  const store = createStore(() => defaults);
  const runExclusively = pLimit(1);
  store.setState((await localStore.get('preferences')) ?? {});

  function update(changes) {
    return runExclusively(async () => {
      await localStore.set('preferences', { ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  return { store, update };
}
