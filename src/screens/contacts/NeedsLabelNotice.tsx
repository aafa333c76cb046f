import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '@/components';
import { type Contact, isBlocked } from '@/models/contact';
import { DETAIL_MAX_FONT_SCALE } from '@/theme';

import { RenameContactSheet } from './RenameContactSheet';

/** Asks for a name while the contact's own label is empty or belongs to another contact too. */
export function NeedsLabelNotice({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  if (!contact.needsLabel || isBlocked(contact)) return null;

  const noticeProps: NoticeProps = contact.label
    ? {
        title: t('chats.needsLabel.duplicateTitle', { name: contact.label }),
        message: t('chats.needsLabel.duplicateMessage'),
      }
    : {
        tone: 'info',
        icon: Pencil,
        title: t('chats.needsLabel.missingTitle'),
        message: t('chats.needsLabel.missingMessage'),
      };
  return (
    <>
      <Notice
        maxFontScale={DETAIL_MAX_FONT_SCALE}
        {...noticeProps}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <RenameContactSheet contact={contact} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
