import { useNavigation } from '@react-navigation/native';

import type { MainNavigation } from '@/navigation/routes';

/** The navigation object for the main stack's routes, from any component inside that stack. */
export function useMainNavigation(): MainNavigation {
  return useNavigation<MainNavigation>();
}
