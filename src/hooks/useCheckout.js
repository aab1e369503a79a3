import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from './useIsOnline.js';
import { useServices } from './useServices.js';

/** Returns the checkout's state. Prices load on mount and whenever the connection changes. */
export function useCheckout() {
  const { checkout } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    checkout.loadOffers();
  }, [checkout, isOnline]);
  useEffect(() => checkout.clearStatus, [checkout]);
  return useStore(checkout.store);
}
