import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { DesktopAccount } from '../services/createDesktopAccount';
import type { DesktopServices } from '../services/createDesktopServices';

export const DesktopServicesContext = createContext<DesktopServices | null>(null);
export const DesktopAccountContext = createContext<DesktopAccount | null>(null);

export function useDesktopServices(): DesktopServices {
  return useRequiredContext(DesktopServicesContext, 'DesktopServicesContext');
}

export function useDesktopAccount(): DesktopAccount {
  return useRequiredContext(DesktopAccountContext, 'DesktopAccountContext');
}
