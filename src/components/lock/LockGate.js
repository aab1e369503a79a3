import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { FeedbackProvider } from '../shell/FeedbackProvider.js';
import { LockScreen } from './LockScreen.js';
import { PrivacyCover } from './PrivacyCover.js';

const SIGNED_OUT_STATE = { isLocked: false, isLockedSinceLaunch: false, isCovered: false };
const SIGNED_OUT_STORE = { subscribe: () => () => {}, getState: () => SIGNED_OUT_STATE };

/**
 * Puts the lock above `children`. They are not mounted before the first unlock. A later lock keeps
 * them mounted, with their navigation and input, but invisible, untouchable and silent.
 */
export function LockGate({ children }) {
  const { subscribe, getState } = useServices().lock?.store ?? SIGNED_OUT_STORE;
  const { isLocked, isLockedSinceLaunch, isCovered } = useSyncExternalStore(subscribe, getState);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {!isLockedSinceLaunch && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <FeedbackProvider>
            <LockScreen />
          </FeedbackProvider>
        </View>
      )}
      {isCovered && !isLocked && <PrivacyCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
