import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useSheetPermissions } from '@/hooks/useSheetPermissions';
import type { ProfilePhoto } from '@/models/profilePhoto';
import type { ProfilePhotoSource } from '@/services/profilePhotos/pickProfilePhoto';

type EditorStep =
  { name: 'closed' | 'sources' | 'confirmRemoval' } | { name: 'confirmPhoto'; photo: ProfilePhoto };

export interface ProfilePhotoEditor {
  step: EditorStep;
  picking: AsyncAction<[source: ProfilePhotoSource]>;
  openSheet: () => void;
  requestRemoval: () => void;
  closeSheet: () => void;
}

/** The state of `ProfilePhotoSheet`. */
export function useProfilePhotoEditor(): ProfilePhotoEditor {
  const { profilePhotos } = useAccount();
  const [step, setStep] = useState<EditorStep>({ name: 'closed' });
  const ensurePermissions = useSheetPermissions(() => setStep({ name: 'closed' }));

  const picking = useAsyncAction('profilePhotos.pick', async (source: ProfilePhotoSource) => {
    if (source === 'photoCamera' && !(await ensurePermissions('camera'))) return;
    const photo = await profilePhotos.pickPhoto(source);
    if (photo) setStep({ name: 'confirmPhoto', photo });
  });

  return {
    step: step.name === 'closed' && picking.errorMessage ? { name: 'sources' } : step,
    picking,
    openSheet: () => setStep({ name: 'sources' }),
    requestRemoval: () => setStep({ name: 'confirmRemoval' }),
    closeSheet() {
      picking.clearError();
      setStep({ name: 'closed' });
    },
  };
}
