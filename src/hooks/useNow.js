import { getLocalDate } from 'afterword-functions/domain/localDates';
import { createContext, use, useEffect, useState } from 'react';
import { useTimeZone } from './useProfile.js';
import { useServices } from './useServices.js';

const MINUTE_MS = 60_000;

const NowContext = createContext(null);
const TodayContext = createContext(null);

/** Reads the clock at the start of each minute and whenever the app returns to the foreground. */
export function NowProvider({ children }) {
  const { clock, appState } = useServices();
  const timeZone = useTimeZone();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.now()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, now]);
  useEffect(
    () => appState.subscribe((state) => state === 'active' && setNow(clock.now())),
    [appState, clock],
  );

  return (
    <NowContext value={now}>
      <TodayContext value={getLocalDate(now, timeZone)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Returns the current minute as a Date. To timestamp a record, call `clock.now()` instead. */
export function useNow() {
  return use(NowContext);
}

/** Returns the user's calendar day, `YYYY-MM-DD`. It changes only at midnight. */
export function useToday() {
  return use(TodayContext);
}
