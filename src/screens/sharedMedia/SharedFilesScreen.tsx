import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import type { MainScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { SharedFileCard } from './SharedFileCard';
import { type SharedItemLayout, SharedItemScreen } from './SharedItemScreen';

const FILES_LAYOUT: SharedItemLayout = {
  name: 'files',
  icon: FileText,
  kinds: ['file'],
  columnCount: 1,
  rowGap: spacing.sm,
  renderRow: (items) => items.map((item) => <SharedFileCard key={item.id} reference={item} />),
};

export function SharedFilesScreen({ route }: MainScreenProps<'SharedFiles'>): ReactNode {
  return <SharedItemScreen contactId={route.params.contactId} layout={FILES_LAYOUT} />;
}
