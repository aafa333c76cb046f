import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';

export function SearchChatButton({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Button
      label={t('conversation.search.title')}
      variant="tinted"
      icon={Search}
      onPress={() => navigation.navigate('Search', { contactId })}
    />
  );
}
