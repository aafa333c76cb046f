import Link from 'lucide-react-native/icons/link';
import Monitor from 'lucide-react-native/icons/monitor';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ErrorNotice, IconBadge, Notice, ScreenActions } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useToast } from '@/hooks/useToast';
import { hasErrorCode } from '@/models/AppError';
import { isLabelError } from '@/models/label';
import { LabelField } from '@/screens/contacts/LabelField';
import type { ReceivedInvite } from '@/services/invites/inviteProtocol';
import { useTheme } from '@/theme';

interface LinkDesktopFormProps {
  invite: ReceivedInvite;
  /** Called if the code stopped being valid after it was scanned. */
  onInvalidated: () => void;
}

export function LinkDesktopForm({ invite, onInvalidated }: LinkDesktopFormProps): ReactNode {
  const { t } = useTranslation();
  const { desktops } = useAccount();
  const { hasLargeText } = useTheme();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const [name, setName] = useState(invite.label);

  const linking = useAsyncAction('desktops.link', async () => {
    await desktops.linkDesktop(invite, name).catch((error: unknown) => {
      if (hasErrorCode(error, 'desktop_code_expired')) onInvalidated();
      throw error;
    });
    showToast(t('desktops.link.done'));
    if (navigation.isFocused()) navigation.goBack();
  });
  const isNameInvalid = isLabelError(linking.error);

  return (
    <>
      {!hasLargeText && <IconBadge icon={Monitor} size={96} />}
      <AppText role="heading" variant="title" isCentered>
        {t('desktops.link.title')}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t('desktops.link.message')}
      </AppText>
      <Notice message={t('desktops.link.warning')} />
      <ScreenActions>
        <LabelField
          label={t('desktops.link.nameField')}
          errorMessage={isNameInvalid ? linking.errorMessage : undefined}
          value={name}
          onChangeText={setName}
        />
        {!isNameInvalid && <ErrorNotice message={linking.errorMessage} />}
        <Button
          label={t('desktops.link.confirm')}
          icon={Link}
          isBusy={linking.isPending}
          onPress={linking.run}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={linking.isPending}
          onPress={() => navigation.goBack()}
        />
      </ScreenActions>
    </>
  );
}
