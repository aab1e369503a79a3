import { createContext, use } from 'react';

export const FeedbackContext = createContext(null);

/**
 * - `showToast({ message, action?: { label, onPress } })`
 * - `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })` resolves to a boolean.
 * - `choose({ title, message?, options: [{ value, label, icon?, isDestructive? }] })` resolves to
 *   the chosen value, or null when dismissed.
 */
export function useFeedback() {
  return use(FeedbackContext);
}
