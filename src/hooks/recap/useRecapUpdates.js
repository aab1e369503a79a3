import { getRecapId } from 'afterword-functions/domain/recap';
import { useEffect } from 'react';
import { useServices } from '../useServices.js';

/** Keeps the recap up to date while the caller is mounted and `occurrence` is not null. */
export function useRecapUpdates(occurrence) {
  const { recaps } = useServices();
  const recapId = occurrence ? getRecapId(occurrence) : null;
  useEffect(() => (recapId === null ? undefined : recaps.watch()), [recaps, recapId]);
}
