import { createContext } from 'react';

import type { Formatters } from '@/locales/createFormatters';

import { useRequiredContext } from './useRequiredContext';

export const FormattersContext = createContext<Formatters | null>(null);

/** The component renders again when the language, the clock format or the calendar day changes. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'DesignSystemProvider');
}
