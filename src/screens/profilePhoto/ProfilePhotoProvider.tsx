import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AvatarPhotosContext } from '@/components';
import { useAccount } from '@/hooks/useAccount';

/** Supplies the account's profile photos to every `Avatar` below it. */
export function ProfilePhotoProvider({ children }: { children: ReactNode }): ReactNode {
  const { urisByFingerprint } = useStore(useAccount().profilePhotos.store);
  return <AvatarPhotosContext value={urisByFingerprint}>{children}</AvatarPhotosContext>;
}
