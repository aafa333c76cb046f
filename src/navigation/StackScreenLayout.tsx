import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SheetVisibilityContext } from '@/components';

/** Hides the sheets of a covered screen. A modal would otherwise stay above an incoming call. */
export function StackScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <SheetVisibilityContext value={isFocused}>{children}</SheetVisibilityContext>;
}
