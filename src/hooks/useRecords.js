import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/** Loads `collection` and returns its store. A failed load reaches the error boundary. */
function useCollectionStore(collection) {
  const { records, logger } = useServices();
  const store = records.getStore(collection);
  useEffect(() => {
    records.load(collection).catch(logger.error);
  }, [records, collection, logger]);
  const loadError = useStore(store, (state) => state.loadError);
  if (loadError) throw loadError;
  return store;
}

/** Calls `listener` for the first load, for changes while the screen is focused, and on focus. */
function subscribeWhileFocused({ store, navigation }, listener) {
  const unsubscribers = [
    store.subscribe((_, previousState) => {
      if (previousState.records === undefined || navigation.isFocused()) listener();
    }),
    navigation.addListener('focus', listener),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/**
 * Returns every record of `collection`, unordered, or undefined while it loads. A screen that is
 * not focused renders a change when it next is, so a save does not wait for every mounted tab.
 */
export function useRecords(collection) {
  const store = useCollectionStore(collection);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => subscribeWhileFocused({ store, navigation }, listener),
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.getState().records);
}

/** Returns the record, undefined while it loads, or null when it is missing or deleted. */
export function useRecord(collection, id) {
  const { records } = useServices();
  const store = useCollectionStore(collection);
  return useStore(store, (state) => state.records && records.getLoaded(collection, id));
}
