import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createSimulation } from '../../services/topics/createSimulation.js';
import { useServices } from '../useServices.js';

/** A tab stays mounted behind other screens, in the background and under the lock. */
function useIsScreenVisible() {
  const { appState, lock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.getState) === 'active';
  const isLocked = useStore(lock.store, (state) => state.isLocked);
  return isFocused && isForeground && !isLocked;
}

/**
 * Simulates the `layout` of the first render, `{ circles, width, height }`, while `isEnabled` and
 * the screen is visible. `positions` is a shared value, so a frame causes no React render.
 */
export function useSimulation(layout, isEnabled) {
  const { accelerometer } = useServices();
  const isRunning = useIsScreenVisible() && isEnabled;
  const positions = useSharedValue(layout.circles.map(({ x, y }) => ({ x, y })));
  const [simulation] = useState(() =>
    createSimulation({ layout, accelerometer, onPositions: (centres) => positions.set(centres) }),
  );
  useEffect(() => {
    if (!isRunning) return;
    simulation.start();
    return simulation.stop;
  }, [simulation, isRunning]);
  return { simulation, positions };
}
