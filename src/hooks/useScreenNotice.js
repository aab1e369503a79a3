import { createContext, use } from 'react';

/** An element that every screen under the provider shows above its header. */
export const ScreenNoticeContext = createContext(null);

export function useScreenNotice() {
  return use(ScreenNoticeContext);
}
