/** The only path to the haptics engine, so that one switch turns every haptic off. */
export function createHaptics({ hapticsEngine, account, logger }) {
  function isEnabled() {
    const { user, userServices } = account.store.getState();
    return userServices?.records.getLoaded('profile', user.uid)?.haptics === true;
  }

  return {
    /** @param {'selection' | 'impact' | 'success' | 'warning'} kind */
    play(kind) {
      if (isEnabled()) hapticsEngine.play(kind).catch(logger.error);
    },
  };
}
