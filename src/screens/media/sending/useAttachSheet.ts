import { useRef, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import type { CapturePermissionName } from '@/hooks/useEnsurePermissions';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useSheetPermissions } from '@/hooks/useSheetPermissions';
import type { PickerSource } from '@/platform/MediaPicker';

const REQUIRED_PERMISSIONS: Record<PickerSource, CapturePermissionName[]> = {
  library: [],
  singlePhoto: [],
  photoCamera: ['camera'],
  videoCamera: ['camera', 'microphone'],
  documents: [],
};

interface AttachSheet {
  isOpen: boolean;
  openSheet: () => void;
  /** Also discards the files that are being prepared. */
  closeSheet: () => void;
  picking: AsyncAction<[source: PickerSource]>;
}

/** The sheet stays open behind a picker: iOS presents the picker from it and would dismiss both. */
export function useAttachSheet(contactId: string): AttachSheet {
  const selection = useAccount().media.getSelection(contactId);
  const navigation = useMainNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isCancelledRef = useRef(false);
  const requestPermissions = useSheetPermissions(() => setIsOpen(false));

  const picking = useAsyncAction('media.pick', async (source: PickerSource) => {
    isCancelledRef.current = false;
    if (!(await requestPermissions(...REQUIRED_PERMISSIONS[source]))) return;
    await selection.addFiles(source);
    if (isCancelledRef.current) return selection.discardItems();
    if (selection.store.getState().items.length === 0) return;
    setIsOpen(false);
    navigation.navigate('SendMedia', { contactId });
  });

  return {
    isOpen: isOpen || picking.errorMessage !== undefined,
    openSheet: () => setIsOpen(true),
    closeSheet() {
      isCancelledRef.current = true;
      picking.clearError();
      setIsOpen(false);
    },
    picking,
  };
}
