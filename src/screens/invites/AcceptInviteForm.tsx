import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ErrorNotice, Notice, ProfileHeading, ScreenActions } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import { hasErrorCode } from '@/models/AppError';
import { isLabelError } from '@/models/label';
import { LabelField } from '@/screens/contacts/LabelField';
import { SafetyNumberCard } from '@/screens/contacts/SafetyNumberCard';
import type { InvitePreview } from '@/services/invites/types';

import { useOpenConversation } from './useOpenConversation';

interface AcceptInviteFormProps {
  preview: InvitePreview;
  /** Called if the invite stopped being valid after it was opened. */
  onInvalidated: () => void;
}

export function AcceptInviteForm({ preview, onInvalidated }: AcceptInviteFormProps): ReactNode {
  const { t } = useTranslation();
  const { inviteAcceptance } = useAccount();
  const navigation = useMainNavigation();
  const openConversation = useOpenConversation();
  const runTask = useRunTask();
  const [label, setLabel] = useState(preview.labelProblem ? '' : preview.label);
  const name = preview.label;
  const title = name
    ? t('invites.accept.invitedBy', { name })
    : t('invites.accept.invitedByUnnamed');

  const acceptance = useAsyncAction('invites.accept', async () => {
    const result = await inviteAcceptance
      .acceptInvite(preview.inviteId, label)
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'invite_invalid')) onInvalidated();
        throw error;
      });
    // On a slow connection, the user may have left this screen by now.
    if (!navigation.isFocused()) return;
    if (result.status === 'accepted') openConversation(result.contactId);
    else navigation.popTo('Tabs', { screen: 'Chats' });
  });
  const isLabelInvalid = isLabelError(acceptance.error);

  async function declineInvite(): Promise<void> {
    await inviteAcceptance.declineInvite(preview.inviteId);
    navigation.popTo('Tabs', { screen: 'Chats' });
  }

  return (
    <>
      {preview.labelProblem === 'duplicate' ? (
        <>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <Notice message={t('invites.accept.duplicateLabel', { name })} />
        </>
      ) : (
        <ProfileHeading
          fingerprint={preview.inviterId}
          label={name}
          title={title}
          message={t(
            preview.existingContactId ? 'invites.accept.existingContact' : 'invites.accept.caution',
          )}
        />
      )}
      <SafetyNumberCard safetyNumber={preview.safetyNumber} label={name} />
      <ScreenActions>
        {preview.labelProblem && (
          <LabelField
            label={t('contacts.labelField')}
            errorMessage={isLabelInvalid ? acceptance.errorMessage : undefined}
            value={label}
            onChangeText={setLabel}
          />
        )}
        {!isLabelInvalid && <ErrorNotice message={acceptance.errorMessage} />}
        <Button
          label={t('invites.accept.accept')}
          icon={Check}
          isBusy={acceptance.isPending}
          onPress={acceptance.run}
        />
        <Button
          label={t('invites.accept.decline')}
          variant="secondary"
          isDisabled={acceptance.isPending}
          onPress={() => runTask('invites.decline', declineInvite())}
        />
      </ScreenActions>
    </>
  );
}
