import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import {
  Button,
  ConfirmButtons,
  ErrorNotice,
  LoadingState,
  Row,
  RowGroup,
  Sheet,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { getProfilePhotoUri } from '@/models/profilePhoto';
import { radii } from '@/theme';

import type { ProfilePhotoEditor } from './useProfilePhotoEditor';

const PREVIEW_SIZE = 160;
const SOURCES = [
  { source: 'singlePhoto', icon: Images },
  { source: 'photoCamera', icon: Camera },
] as const;

interface ProfilePhotoSheetProps {
  editor: ProfilePhotoEditor;
  hasPhoto: boolean;
}

function SourceList({ editor, hasPhoto }: ProfilePhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { picking, requestRemoval } = editor;
  if (picking.isPending) return <LoadingState message={t('media.attach.preparing')} />;
  return (
    <>
      <ErrorNotice message={picking.errorMessage} />
      <RowGroup>
        {SOURCES.map(({ source, icon }) => (
          <Row
            key={source}
            icon={icon}
            title={t(`profilePhoto.${source}`)}
            onPress={() => picking.run(source)}
          />
        ))}
      </RowGroup>
      {hasPhoto && (
        <Button
          label={t('profilePhoto.remove')}
          variant="danger"
          icon={Trash}
          onPress={requestRemoval}
        />
      )}
    </>
  );
}

/** Chooses, previews and removes the user's photo. All steps share one modal. */
export function ProfilePhotoSheet({ editor, hasPhoto }: ProfilePhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { profilePhotos } = useAccount();
  const { step, picking, closeSheet } = editor;

  switch (step.name) {
    case 'closed':
      return null;
    case 'sources':
      return (
        <Sheet
          title={t('profilePhoto.title')}
          message={t('profilePhoto.hint')}
          hasUnsavedInput={picking.isPending}
          onClose={closeSheet}
        >
          <SourceList editor={editor} hasPhoto={hasPhoto} />
          <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      );
    case 'confirmPhoto':
      return (
        <Sheet
          title={t('profilePhoto.confirmTitle')}
          message={t('profilePhoto.confirmMessage')}
          hasUnsavedInput
          onClose={closeSheet}
          footer={
            <ConfirmButtons
              confirmLabel={t('profilePhoto.confirm')}
              confirmVariant="primary"
              onConfirm={() => profilePhotos.setOwnPhoto(step.photo)}
              onClose={closeSheet}
            />
          }
        >
          <Image
            testID="profile-photo-preview"
            accessible
            aria-label={t('profilePhoto.title')}
            source={{ uri: getProfilePhotoUri(step.photo) }}
            accessibilityIgnoresInvertColors
            style={styles.preview}
          />
        </Sheet>
      );
    case 'confirmRemoval':
      return (
        <Sheet
          title={t('profilePhoto.removeTitle')}
          message={t('profilePhoto.removeMessage')}
          onClose={closeSheet}
          footer={
            <ConfirmButtons
              isCancelFirst
              confirmLabel={t('profilePhoto.remove')}
              onConfirm={() => profilePhotos.setOwnPhoto(null)}
              onClose={closeSheet}
            />
          }
        />
      );
  }
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.full,
  },
});
