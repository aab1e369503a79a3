import { createStore } from 'zustand/vanilla';

/** A running clock. `advance` lets time pass, and `setNow` changes only the phone's date. */
export function createFakeClock() {
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;
  return {
    now: () => new Date(Date.now() + wallOffsetMs),
    getMonotonicMs: () => performance.now() + monotonicOffsetMs,
    advance(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    setNow(instant) {
      wallOffsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}

export function createFakeNetwork() {
  const store = createStore(() => true);
  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    setOnline: (isOnline) => store.setState(isOnline, true),
  };
}

export function createFakeAppState() {
  const store = createStore(() => 'active');
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    setState: (state) => store.setState(state, true),
  };
}

export function createFakeBackButton() {
  const handlers = new Set();
  return {
    intercept(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    press: () => [...handlers].at(-1)(),
  };
}

export function createFakeLocale() {
  const locale = {
    timeZone: 'America/New_York',
    regionCode: 'US',
    getTimeZone: () => locale.timeZone,
    getRegionCode: () => locale.regionCode,
    uses24HourClock: () => false,
  };
  return locale;
}

export function createFakeLinking() {
  const linking = {
    openedUrls: [],
    canOpenUrls: true,
    async openUrl(url) {
      if (!linking.canOpenUrls) throw new Error(`No app handles url ${url}`);
      linking.openedUrls.push(url);
    },
    openSystemSettings: async () => void linking.openedUrls.push('app-settings:'),
  };
  return linking;
}

export function createFakeHapticsEngine() {
  const playedKinds = [];
  return { playedKinds, play: async (kind) => void playedKinds.push(kind) };
}

export function createFakeLogger() {
  const errors = [];
  return { errors, error: (error) => void errors.push(error) };
}
