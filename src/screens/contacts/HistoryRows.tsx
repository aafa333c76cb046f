import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';

/** Opens the screens that find something in a conversation's history. */
export function HistoryRows({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <RowGroup>
      <Row
        icon={Search}
        title={t('conversation.search.title')}
        onPress={() => navigation.navigate('Search', { contactId })}
      />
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
