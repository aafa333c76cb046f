import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';

export function SharedMediaRows({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <RowGroup>
      <Row
        icon={Images}
        title={t('sharedMedia.album.title')}
        onPress={() => navigation.navigate('SharedAlbum', { contactId })}
      />
      <Row
        icon={FileText}
        title={t('sharedMedia.files.title')}
        onPress={() => navigation.navigate('SharedFiles', { contactId })}
      />
    </RowGroup>
  );
}
