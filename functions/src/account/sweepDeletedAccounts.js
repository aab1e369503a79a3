import { getDeletionMarkersRef } from './deletionMarkers.js';
import { eraseAccount } from './eraseAccount.js';

const BATCH_SIZE = 100;

/** Finishes interrupted deletions, and removes what a running function wrote during one. */
export async function sweepDeletedAccounts(dependencies) {
  const { firestore, clock, logger } = dependencies;
  const { docs: markers } = await getDeletionMarkersRef(firestore)
    .where('sweepAt', '<=', clock.now().toISOString())
    .limit(BATCH_SIZE)
    .get();
  for (const marker of markers) {
    try {
      await eraseAccount(dependencies, marker.get('uid'));
      await marker.ref.set({});
    } catch (error) {
      // The marker stays due, so the next run repeats this account and the others proceed.
      logger.error(error);
    }
  }
}
