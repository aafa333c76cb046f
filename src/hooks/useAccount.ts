import { createContext } from 'react';

import type { AccountServices } from '@/app/createAccountServices';

import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<AccountServices | null>(null);

/** The services of the current identity. Onboarding screens have none. */
export function useAccount(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}
