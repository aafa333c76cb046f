import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, IconButton, LoadingState, Row, RowGroup, Sheet } from '@/components';

import { useAttachSheet } from './useAttachSheet';

const SOURCES = [
  { source: 'library', icon: Images },
  { source: 'photoCamera', icon: Camera },
  { source: 'videoCamera', icon: Video },
  { source: 'documents', icon: FileText },
] as const;

/** The composer's paperclip, and the sheet of sources that it opens. */
export const AttachButton = memo(function AttachButton({
  contactId,
}: {
  contactId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { isOpen, openSheet, closeSheet, picking } = useAttachSheet(contactId);
  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t('media.attach.button')}
        variant="tinted"
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet
          title={t('media.attach.title')}
          hasUnsavedInput={picking.isPending}
          onClose={closeSheet}
        >
          <ErrorNotice message={picking.errorMessage} />
          {picking.isPending ? (
            <LoadingState message={t('media.attach.preparing')} />
          ) : (
            <RowGroup>
              {SOURCES.map(({ source, icon }) => (
                <Row
                  key={source}
                  icon={icon}
                  title={t(`media.attach.${source}`)}
                  onPress={() => picking.run(source)}
                />
              ))}
            </RowGroup>
          )}
          <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
});
