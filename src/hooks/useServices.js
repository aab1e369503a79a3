import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  const userServices = useStore(services.account.store, (state) => state.userServices);
  const allServices = useMemo(() => ({ ...services, ...userServices }), [services, userServices]);
  return <ServicesContext value={allServices}>{children}</ServicesContext>;
}

/** Returns the adapters and app services, plus the user's services while someone is signed in. */
export function useServices() {
  return use(ServicesContext);
}
