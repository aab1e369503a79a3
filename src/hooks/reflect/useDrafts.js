import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

const NO_DRAFTS = [];

/** Returns the written drafts, unordered. It is empty while they load. */
export function useDrafts() {
  const { drafts, logger } = useServices();
  useEffect(() => {
    drafts.getAll().catch(logger.error);
  }, [drafts, logger]);
  return useStore(drafts.store, (state) => state.drafts ?? NO_DRAFTS);
}
