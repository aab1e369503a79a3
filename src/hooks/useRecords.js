import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/** Loads `collection` and subscribes to `select(records)`. A failed load reaches the boundary. */
function useCollection(collection, select) {
  const { records, logger } = useServices();
  const store = records.getStore(collection);
  useEffect(() => {
    records.load(collection).catch(logger.error);
  }, [records, collection, logger]);
  const loadError = useStore(store, (state) => state.loadError);
  const selection = useStore(store, (state) => state.records && select(state.records));
  if (loadError) throw loadError;
  return selection;
}

/** Returns every record of `collection`, unordered, or undefined while it loads. */
export function useRecords(collection) {
  return useCollection(collection, (allRecords) => allRecords);
}

/** Returns the record, undefined while it loads, or null when it is missing or deleted. */
export function useRecord(collection, id) {
  const { records } = useServices();
  return useCollection(collection, () => records.getLoaded(collection, id));
}
