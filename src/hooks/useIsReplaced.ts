import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** True after a restore on another phone. This phone can then neither send nor receive. */
export function useIsReplaced(): boolean {
  return useStore(useAccount().auth.store, ({ status }) => status === 'replaced');
}
