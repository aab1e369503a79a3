import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';

/** Returns the name of `store` for use inside a sentence. The default is this phone's store. */
export function useStoreName(store) {
  const { t } = useTranslation();
  const { billing } = useServices();
  return t(`subscription.stores.${store ?? billing.store}`);
}
